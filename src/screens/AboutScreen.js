import { expo } from '../../app.json';
import { ROADS_PART } from '../bank/createBank';
import Panel from '../components/common/Panel';
import PanelHeading from '../components/common/PanelHeading';
import TextSections from '../components/common/TextSections';
import Waiting from '../components/common/Waiting';
import Screen from '../components/frame/Screen';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { useBankParts } from '../hooks/useBankParts';
import { useDates } from '../hooks/useDates';
import aboutStrings from '../locales/about';
import commonStrings from '../locales/common';

const AboutScreen = () => {
  const { bank } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(aboutStrings);
  const dates = useDates();
  // Any part brings the list of laws, and this one is small.
  const loading = useBankParts([ROADS_PART]);
  const lawDates = (loading.isReady ? bank.laws() : [])
    .filter(({ treaty }) => !treaty)
    .map(({ asOf }) => asOf)
    .sort();

  return (
    <Screen title={common.about}>
      <Panel>
        <PanelHeading
          icon="constitutional-judiciary"
          title={common.appName}
          detail={`${t.tagline}\n${t.version(expo.version)}`}
        />
      </Panel>
      {loading.isReady ? (
        <TextSections sections={t.sections(dates.ofIso(lawDates[0]), dates.ofIso(lawDates.at(-1)))} />
      ) : (
        <Waiting {...loading} />
      )}
    </Screen>
  );
};

export default AboutScreen;
