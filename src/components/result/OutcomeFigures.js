import { useStrings } from '../../contexts/AppearanceContext';
import sessionStrings from '../../locales/session';
import Figures from '../common/Figures';

const OUTCOME_COLORS = { correct: 'success', wrong: 'danger', blank: 'muted' };

/** One figure each for the correct, wrong and blank answers. */
const OutcomeFigures = ({ figureOf, labelOf = String, testID }) => {
  const { outcomes } = useStrings(sessionStrings);
  const figures = Object.entries(OUTCOME_COLORS).map(([outcome, color]) => ({
    value: figureOf(outcome),
    label: labelOf(outcomes[outcome]),
    color,
    testID: `${testID}-${outcome}`,
  }));
  return <Figures figures={figures} />;
};

export default OutcomeFigures;
