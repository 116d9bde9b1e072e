import DeckLinks from '../components/cards/DeckLinks';
import Screen from '../components/frame/Screen';
import ReserveNote from '../components/subjects/ReserveNote';
import StandingPanel from '../components/subjects/StandingPanel';
import TestButtons from '../components/subjects/TestButtons';
import TopicList from '../components/subjects/TopicList';
import { useApp } from '../contexts/AppContext';
import { useLanguage, useStrings } from '../contexts/AppearanceContext';
import { standingOn } from '../domain/progress';
import { useProgress } from '../hooks/useProgress';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';

const SubjectDetailScreen = ({ route }) => {
  const scope = route.params;
  const subject = useApp().bank.subject(scope.subjectId);
  const language = useLanguage();
  const common = useStrings(commonStrings);
  const t = useStrings(practiceStrings);
  const progress = useProgress();

  return (
    <Screen title={common.subject} adPlacement="subject">
      <StandingPanel
        icon={subject.id}
        title={subject.name[language]}
        standing={standingOn(subject.questions, progress)}
        moreFigures={[{ value: subject.examWeight, label: t.inTheExam }]}
      >
        <TestButtons scope={scope} />
        <ReserveNote subject={subject} progress={progress} />
      </StandingPanel>
      <DeckLinks scope={scope} />
      <TopicList title={t.topics} topics={subject.examTopics} progress={progress} />
    </Screen>
  );
};

export default SubjectDetailScreen;
