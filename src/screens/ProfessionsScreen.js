import AppText from '../components/common/AppText';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/frame/Screen';
import StandingRow from '../components/subjects/StandingRow';
import { PROFESSIONS } from '../constants/exam';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { standingOn } from '../domain/progress';
import { useProgress } from '../hooks/useProgress';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';

const ProfessionsScreen = ({ navigation }) => {
  const { bank } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(practiceStrings);
  const progress = useProgress();

  return (
    <Screen title={common.tracks} adPlacement="professions">
      <AppText color="muted">{t.tracksIntro}</AppText>
      {PROFESSIONS.map((profession) => (
        <RowGroup key={profession}>
          <StandingRow
            icon={profession}
            title={common.professions[profession]}
            detail={t.roles[profession]}
            standing={standingOn(bank.track(profession), progress)}
            onPress={() => navigation.navigate('Track', { profession })}
            testID={`track-${profession}`}
          />
        </RowGroup>
      ))}
    </Screen>
  );
};

export default ProfessionsScreen;
