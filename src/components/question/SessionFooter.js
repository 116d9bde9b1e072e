import { memo } from 'react';
import { useStrings } from '../../contexts/AppearanceContext';
import { MODES } from '../../domain/modes';
import sessionStrings from '../../locales/session';
import layout from '../../styles/layout';
import BasisButton from '../basis/BasisButton';
import Button from '../common/Button';
import StepButtons from './StepButtons';

const SessionFooter = ({ mode, isRevealed, onToggleSheet, ...steps }) => {
  const t = useStrings(sessionStrings);
  return (
    <StepButtons {...steps} endLabel={t.finish}>
      {MODES[mode].reveals ? (
        <BasisButton disabled={!isRevealed} onPress={onToggleSheet} />
      ) : (
        <Button
          isInBar
          variant="outline"
          icon="grid"
          label={t.navigator}
          onPress={onToggleSheet}
          style={layout.fill}
          testID="open-navigator"
        />
      )}
    </StepButtons>
  );
};

export default memo(SessionFooter);
