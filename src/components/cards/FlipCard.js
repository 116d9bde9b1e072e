import { useState } from 'react';
import { View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { useHaptics } from '../../hooks/useHaptics';
import cardStrings from '../../locales/cards';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import IconBadge from '../common/IconBadge';
import Motion from '../common/Motion';
import Touchable from '../common/Touchable';
import CardBack from './CardBack';

const CardFront = ({ card }) => (
  <>
    <AppText variant="caption" color="muted" style={layout.centreText} isTurkish>
      {useApp().bank.topic(card.topicId).name}
    </AppText>
    <View style={[layout.centre, useStyles().prompt]}>
      <IconBadge name={card.subjectId} size={SIZE.header} />
      <AppText variant="heading" style={layout.centreText} isTurkish testID="card-prompt">
        {card.front}
      </AppText>
    </View>
    <AppText variant="caption" color="primary" style={layout.centreText}>
      {useStrings(cardStrings).tapToFlip}
    </AppText>
  </>
);

const FlipCard = ({ card }) => {
  const styles = useStyles();
  const vibrate = useHaptics();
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
        {side === 'front' ? <CardFront card={card} /> : <CardBack card={card} />}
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
  prompt: { flexGrow: 1, gap: SPACE.lg },
}));

export default FlipCard;
