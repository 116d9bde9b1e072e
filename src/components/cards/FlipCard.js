import { useState } from 'react';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsCramped } from '../../hooks/useIsCramped';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import Motion from '../common/Motion';
import Touchable from '../common/Touchable';
import CardBack from './CardBack';
import CardFront from './CardFront';

const WIDTH_FOR_FRONT_AND_BACK = 260;

const FlipCard = ({ card }) => {
  const styles = useStyles();
  const vibrate = useHaptics();
  const isCramped = useIsCramped(WIDTH_FOR_FRONT_AND_BACK);
  const [flips, setFlips] = useState(0);
  const side = flips % 2 === 0 ? 'front' : 'back';

  const handleFlip = () => {
    vibrate('select');
    setFlips(flips + 1);
  };

  return (
    <Touchable onPress={handleFlip} aria-expanded={side === 'back'} style={styles.card} testID="flip-card">
      <Motion
        key={side}
        kind={flips === 0 ? 'rise' : 'flip'}
        style={[styles.face, styles[side]]}
        testID={`card-${side}`}
      >
        {side === 'front' ? <CardFront card={card} /> : <CardBack card={card} repeatsFront={!isCramped} />}
      </Motion>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    gap: SPACE.md,
    padding: SPACE.gutter,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  front: { backgroundColor: colors.surface },
  back: { backgroundColor: colors.parchment },
}));

export default FlipCard;
