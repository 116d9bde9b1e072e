import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { MODES } from '../../domain/modes';
import { canMark } from '../../domain/session';
import { useOpenSession } from '../../hooks/useOpenSession';
import sessionStrings from '../../locales/session';
import { SPACE } from '../../styles/theme';
import IconToggle from '../common/IconToggle';
import TextLink from '../common/TextLink';
import QuestionBar from './QuestionBar';

const MarkToggles = memo(function MarkToggles({ mode }) {
  const { sessions } = useApp();
  const { toggleMark } = sessions.getState();
  const canGuess = useStore(
    sessions,
    ({ open, lastAnswer }) => mode in open && canMark(open[mode], lastAnswer),
  );
  const t = useStrings(sessionStrings);
  const { flagged, guessed } = useOpenSession(mode, ({ marks, currentIndex }) => ({
    flagged: marks[currentIndex].flagged,
    guessed: marks[currentIndex].guessed,
  }));

  return (
    <>
      {(canGuess || guessed) && (
        <TextLink
          role="checkbox"
          aria-checked={guessed}
          disabled={!canGuess}
          icon={guessed ? 'guessOn' : 'guess'}
          color={guessed ? 'primary' : 'muted'}
          label={t.guess}
          variant="barLabel"
          onPress={() => toggleMark(mode, 'guessed')}
          style={styles.guess}
          testID="guess"
        />
      )}
      {!MODES[mode].reveals && (
        <IconToggle
          icon="flag"
          label={t.flag}
          isOn={flagged}
          onColor="danger"
          onPress={() => toggleMark(mode, 'flagged')}
          testID="flag"
        />
      )}
    </>
  );
});

const SessionBar = ({ mode, ...props }) => (
  <QuestionBar {...props}>
    <MarkToggles mode={mode} />
  </QuestionBar>
);

const styles = StyleSheet.create({ guess: { gap: SPACE.xs, paddingHorizontal: SPACE.sm } });

export default memo(SessionBar);
