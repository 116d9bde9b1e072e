import { View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import practiceStrings from '../../locales/practice';
import layout from '../../styles/layout';
import Figures from '../common/Figures';
import Panel from '../common/Panel';
import PanelHeading from '../common/PanelHeading';

/** The head of a subject, topic or track: its name, the candidate's standing, and its actions as `children`. */
const StandingPanel = ({ standing, moreFigures = [], children, ...heading }) => {
  const common = useStrings(commonStrings);
  const t = useStrings(practiceStrings);
  const figures = [
    { value: `${standing.solved}/${standing.total}`, label: t.solved, testID: 'solved' },
    { value: common.percent(standing.accuracy), label: common.accuracy, testID: 'accuracy' },
    ...moreFigures,
  ];
  return (
    <Panel>
      <PanelHeading {...heading} />
      <Figures figures={figures} />
      <View style={layout.stack}>{children}</View>
    </Panel>
  );
};

export default StandingPanel;
