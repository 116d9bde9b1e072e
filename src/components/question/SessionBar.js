import { memo } from 'react';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { MODES } from '../../domain/modes';
import { useOpenSession } from '../../hooks/useOpenSession';
import sessionStrings from '../../locales/session';
import IconToggle from '../common/IconToggle';
import GuessToggle from './GuessToggle';
import QuestionBar from './QuestionBar';

const MarkToggles = memo(function MarkToggles({ mode }) {
  const { toggleMark } = useApp().sessions.getState();
  const t = useStrings(sessionStrings);
  const { flagged, guessed } = useOpenSession(mode, ({ marks, currentIndex }) => ({
    flagged: marks[currentIndex].flagged,
    guessed: marks[currentIndex].guessed,
  }));

  return (
    <>
      <GuessToggle mode={mode} guessed={guessed} />
      {!MODES[mode].reveals && (
        <IconToggle
          icon="flag"
          label={t.flag}
          isOn={flagged}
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

export default memo(SessionBar);
