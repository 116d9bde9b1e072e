import TextSections from '../components/common/TextSections';
import Screen from '../components/frame/Screen';
import { useStrings } from '../contexts/AppearanceContext';
import commonStrings from '../locales/common';
import privacyStrings from '../locales/privacy';

const PrivacyScreen = () => (
  <Screen title={useStrings(commonStrings).privacy}>
    <TextSections sections={useStrings(privacyStrings).sections} />
  </Screen>
);

export default PrivacyScreen;
