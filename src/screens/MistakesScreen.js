import AppText from '../components/common/AppText';
import ListRow from '../components/common/ListRow';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/frame/Screen';
import NothingYet from '../components/subjects/NothingYet';
import SolveAllButton from '../components/subjects/SolveAllButton';
import { useApp } from '../contexts/AppContext';
import { useLanguage, useStrings } from '../contexts/AppearanceContext';
import { groupBy } from '../domain/lists';
import { openMistakes } from '../domain/progress';
import { useProgress } from '../hooks/useProgress';
import { useStartSession } from '../hooks/useStartSession';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';

const MistakesScreen = () => {
  const { bank } = useApp();
  const language = useLanguage();
  const title = useStrings(commonStrings).modes.mistakes;
  const t = useStrings(practiceStrings);
  const start = useStartSession();
  const bySubject = [...groupBy(openMistakes(bank.questions, useProgress()), ({ subjectId }) => subjectId)];
  if (bySubject.length === 0) return <NothingYet title={title} icon="mistakes" message={t.noMistakes} />;

  return (
    <Screen title={title} adPlacement="mistakes" footer={<SolveAllButton mode="mistakes" />}>
      <AppText variant="small" color="muted">
        {t.mistakesRule}
      </AppText>
      <RowGroup>
        {bySubject.map(([subjectId, questions]) => (
          <ListRow
            key={subjectId}
            icon={subjectId}
            title={bank.subject(subjectId).name[language]}
            detail={t.mistakes(questions.length)}
            onPress={() => start('mistakes', { subjectId })}
            testID={`mistakes-${subjectId}`}
          />
        ))}
      </RowGroup>
    </Screen>
  );
};

export default MistakesScreen;
