import Screen from '../components/frame/Screen';
import QuestionList from '../components/question/QuestionList';
import SolveAllButton from '../components/subjects/SolveAllButton';
import SubjectFilter from '../components/subjects/SubjectFilter';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { difficultIn } from '../domain/picking';
import { useProgress } from '../hooks/useProgress';
import { useRouteState } from '../hooks/useRouteState';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';

const DifficultScreen = () => {
  const { bank } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(practiceStrings);
  const [{ subjectId }, change] = useRouteState({ subjectId: bank.subjects[0].id });
  const questions = difficultIn(bank.subject(subjectId), useProgress());

  return (
    <Screen
      isBare
      title={common.modes.difficult}
      adPlacement="difficult"
      footer={<SolveAllButton mode="difficult" scope={{ subjectId }} />}
    >
      <SubjectFilter
        subjects={bank.subjects}
        value={subjectId}
        onChange={(next) => change({ subjectId: next })}
      />
      <QuestionList
        key={subjectId}
        questions={questions}
        note={`${common.questions(questions.length)} · ${t.difficultRule}`}
      />
    </Screen>
  );
};

export default DifficultScreen;
