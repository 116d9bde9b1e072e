import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useApp } from '../../contexts/AppContext';
import { useLanguage, useStrings } from '../../contexts/AppearanceContext';
import { useDates } from '../../hooks/useDates';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import { useStartSession } from '../../hooks/useStartSession';
import commonStrings from '../../locales/common';
import practiceStrings from '../../locales/practice';
import ListRow from '../common/ListRow';
import StemOpening from '../question/StemOpening';

const SearchResult = ({ group, match }) => {
  const { bank } = useApp();
  const navigation = useNavigation();
  const language = useLanguage();
  const common = useStrings(commonStrings);
  const practice = useStrings(practiceStrings);
  const dates = useDates();
  const titleOf = useSessionTitle();
  const start = useStartSession();

  const { id, kind, subjectId, size } = match;
  const subjectName = bank.subject(subjectId)?.name[language];
  const open = (screen, params) => () => navigation.navigate(screen, params);
  const pastResult = (icon) => ({
    icon,
    title: [titleOf(match), match.number].join(' ').trim(),
    detail: `${match.correct} / ${match.questionIds.length} · ${dates.ofTime(match.finishedAt)}`,
    onPress: open('Result', { resultId: id }),
  });

  const rows = {
    subjects: () => ({ icon: id, title: match.name[language], onPress: open('Subject', { subjectId: id }) }),
    topics: () => ({
      icon: 'topic',
      title: match.name,
      detail: subjectName,
      onPress: open('Topic', { topicId: id }),
    }),
    tests: () => ({
      icon: 'practice',
      title: practice.test(size),
      detail: subjectName,
      onPress: () => start('practice', { subjectId, size }),
    }),
    decks: () => ({
      icon: kind,
      title: common.decks[kind],
      detail: subjectName,
      onPress: open('Deck', { kind, subjectId }),
    }),
    exams: () => pastResult('exam'),
    pastTests: () => pastResult('check'),
    questions: () => ({
      title: bank.cite(match.basis[0]) ?? subjectName,
      children: <StemOpening question={match} variant="small" color="muted" />,
      onPress: open('Lookup', { questionId: id }),
    }),
    cards: () => ({
      title: match.front,
      detail: `${common.decks[kind]} · ${bank.cite(match.basis[0]) ?? subjectName}`,
      onPress: open('Deck', { kind, subjectId, cardId: id }),
    }),
  };

  return <ListRow {...rows[group]()} testID="search-result" />;
};

export default memo(SearchResult);
