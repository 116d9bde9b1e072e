import { useStore } from 'zustand';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { MODES } from '../../domain/modes';
import { canMark } from '../../domain/session';
import { useIsCramped } from '../../hooks/useIsCramped';
import sessionStrings from '../../locales/session';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import IconButton from '../common/IconButton';
import TextLink from '../common/TextLink';

const WIDTH_FOR_ITS_LABEL = 320;

const GuessToggle = ({ mode, guessed }) => {
  const styles = useStyles();
  const { sessions, notices, scratch } = useApp();
  const t = useStrings(sessionStrings);
  const canChange = useStore(
    sessions,
    ({ open, lastAnswer }) => mode in open && canMark(open[mode], lastAnswer),
  );
  const Toggle = useIsCramped(WIDTH_FOR_ITS_LABEL) && !MODES[mode].reveals ? IconButton : TextLink;
  if (!canChange && !guessed) return null;

  const handlePress = () => {
    sessions.getState().toggleMark(mode, 'guessed');
    if (guessed || !MODES[mode].reveals || scratch.getState().wasGuessExplained) return;
    scratch.setState({ wasGuessExplained: true });
    notices.getState().showToast(t.guessNoted);
  };

  return (
    <Toggle
      role="checkbox"
      aria-checked={guessed}
      disabled={!canChange}
      icon={guessed ? 'guessOn' : 'guess'}
      color={guessed ? 'primary' : 'muted'}
      label={t.guess}
      variant="barLabel"
      onPress={handlePress}
      style={[styles.toggle, guessed && styles.on]}
      testID="guess"
    />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  toggle: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.button },
  on: { backgroundColor: colors.raised },
}));

export default GuessToggle;
