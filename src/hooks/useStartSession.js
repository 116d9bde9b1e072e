import { useNavigation } from '@react-navigation/native';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { MODES, practicePool } from '../domain/modes';
import { answeredOf } from '../domain/session';
import sessionStrings from '../locales/session';
import { useSessionTitle } from './useSessionTitle';

/**
 * Gives `start(mode, scope)`, which first asks "resume or discard" if the mode has an unfinished session.
 * With an `opening` of "replace", the session takes the place of the present screen.
 */
export const useStartSession = (opening = 'navigate') => {
  const { sessions, settings, notices, bank } = useApp();
  const navigation = useNavigation();
  const t = useStrings(sessionStrings);
  const titleOf = useSessionTitle();

  return (mode, scope) => {
    const { ask, showToast } = notices.getState();
    const show = (session) => navigation[opening]('Question', { mode, sessionId: session.id });
    const offerRelease = () => {
      const onPress = () => {
        settings.getState().setReleased(scope.subjectId, true);
        begin();
      };
      ask({
        title: t.keptForMocks,
        message: t.allKept,
        actions: [{ label: t.releaseAndStart, testID: 'confirm', onPress }],
      });
    };
    const begin = () => {
      const session = sessions.getState().start(mode, scope);
      const count = session?.questionIds.length ?? 0;
      const isShort = count < scope?.size;
      const isHeldBack = mode === 'practice' && count < practicePool(scope, bank).length;
      const canRelease = scope?.subjectId && !settings.getState().releasedSubjects.includes(scope.subjectId);
      if (!session && isHeldBack && canRelease) return offerRelease();
      if (!session) return showToast(isHeldBack ? t.keptForMocks : t.noQuestions);
      if (isShort) showToast(`${t.shorterTest(count)}${isHeldBack ? ` ${t.restKept}` : ''}`);
      return show(session);
    };

    const unfinished = sessions.getState().open[mode];
    if (!unfinished || !MODES[mode].hasResult) return begin();
    return ask({
      title: t.resumeOrDiscard,
      message: t.unfinished(titleOf(unfinished), answeredOf(unfinished, bank.has)),
      actions: [
        { label: t.resume, testID: 'resume', onPress: () => show(unfinished) },
        { label: t.discard, testID: 'confirm', variant: 'danger', onPress: begin },
      ],
    });
  };
};
