import DeckLinks from '../components/cards/DeckLinks';
import Button from '../components/common/Button';
import Screen from '../components/frame/Screen';
import ReserveNote from '../components/subjects/ReserveNote';
import StandingPanel from '../components/subjects/StandingPanel';
import { useApp } from '../contexts/AppContext';
import { useLanguage, useStrings } from '../contexts/AppearanceContext';
import { standingOn } from '../domain/progress';
import { useProgress } from '../hooks/useProgress';
import { useStartSession } from '../hooks/useStartSession';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';

const TopicScreen = ({ route }) => {
  const { bank } = useApp();
  const language = useLanguage();
  const common = useStrings(commonStrings);
  const t = useStrings(practiceStrings);
  const progress = useProgress();
  const start = useStartSession();
  const { id: topicId, subjectId, name, questions, examEligible } = bank.topic(route.params.topicId);

  return (
    <Screen title={t.topic}>
      <StandingPanel
        icon={subjectId}
        title={name}
        detail={examEligible ? bank.subject(subjectId).name[language] : common.tracks}
        standing={standingOn(questions, progress)}
      >
        <Button
          label={t.solveTopic}
          onPress={() => start('practice', { subjectId, topicId })}
          testID="start-topic"
        />
        <ReserveNote subject={bank.subject(subjectId)} questions={questions} progress={progress} />
      </StandingPanel>
      <DeckLinks scope={{ subjectId, topicId }} />
    </Screen>
  );
};

export default TopicScreen;
