import GainList from '../components/coach/GainList';
import Screen from '../components/frame/Screen';
import { useStrings } from '../contexts/AppearanceContext';
import { useStudy } from '../hooks/useStudy';
import coachStrings from '../locales/coach';

const GainsScreen = () => (
  <Screen title={useStrings(coachStrings).gains} adPlacement="gains">
    <GainList study={useStudy()} />
  </Screen>
);

export default GainsScreen;
