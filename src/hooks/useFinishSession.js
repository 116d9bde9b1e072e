import { useCallback } from 'react';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { MODES } from '../domain/modes';
import { liveIndexes } from '../domain/session';
import sessionStrings from '../locales/session';

/**
 * Gives a function that ends a mode's session, asking first if there are blanks or answers that could
 * still change.
 */
export const useFinishSession = (mode, onGo) => {
  const { sessions, notices, bank } = useApp();
  const t = useStrings(sessionStrings);

  return useCallback(() => {
    const { open, finish } = sessions.getState();
    const session = open[mode];
    if (!session) return;
    const { reveals, hasResult } = MODES[mode];
    const blanks = liveIndexes(session, bank.has).filter((index) => session.answers[index] === null);
    const flags = session.marks.filter(({ flagged }) => flagged).length;
    const hasBlanks = blanks.length > 0;
    if (!hasResult || (reveals && !hasBlanks)) {
      finish(mode);
      return;
    }
    notices.getState().ask({
      title: reveals ? t.finishTest : t.finishExam,
      message: [hasBlanks ? t.blanksLeft(blanks.length) : t.noBlanks, flags > 0 && t.flagsLeft(flags)]
        .filter(Boolean)
        .join(' '),
      actions: [
        ...(hasBlanks ? [{ label: t.goToBlank, testID: 'go-to-blank', onPress: () => onGo(blanks[0]) }] : []),
        {
          label: t.finish,
          testID: 'confirm',
          variant: hasBlanks ? 'outline' : 'primary',
          onPress: () => finish(mode),
        },
      ],
    });
  }, [sessions, notices, bank, mode, onGo, t]);
};
