import RowGroup from '../components/common/RowGroup';
import Screen from '../components/frame/Screen';
import StandingRow from '../components/subjects/StandingRow';
import { useApp } from '../contexts/AppContext';
import { useLanguage, useStrings } from '../contexts/AppearanceContext';
import { standingOn } from '../domain/progress';
import { useProgress } from '../hooks/useProgress';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';

const SubjectsScreen = ({ navigation }) => {
  const { bank } = useApp();
  const language = useLanguage();
  const common = useStrings(commonStrings);
  const t = useStrings(practiceStrings);
  const progress = useProgress();

  return (
    <Screen title={common.tabs.Subjects} adPlacement="subjects">
      <RowGroup>
        {bank.subjects.map(({ id, name, examWeight, questions }) => (
          <StandingRow
            key={id}
            icon={id}
            title={name[language]}
            note={t.weight(examWeight)}
            standing={standingOn(questions, progress)}
            onPress={() => navigation.navigate('Subject', { subjectId: id })}
            testID={`subject-${id}`}
          />
        ))}
      </RowGroup>
    </Screen>
  );
};

export default SubjectsScreen;
