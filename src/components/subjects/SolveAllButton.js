import { useStrings } from '../../contexts/AppearanceContext';
import { useStartSession } from '../../hooks/useStartSession';
import practiceStrings from '../../locales/practice';
import layout from '../../styles/layout';
import Button from '../common/Button';

const SolveAllButton = ({ mode, scope }) => {
  const t = useStrings(practiceStrings);
  const start = useStartSession();
  return (
    <Button
      isInBar
      icon="play"
      label={t.solveAll}
      onPress={() => start(mode, scope)}
      style={layout.fill}
      testID="solve-all"
    />
  );
};

export default SolveAllButton;
