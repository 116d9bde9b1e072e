import { useNavigation } from '@react-navigation/native';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { MODES } from '../domain/modes';
import { answeredOf } from '../domain/session';
import sessionStrings from '../locales/session';

/** Gives `start(mode, scope)`, which first asks "resume or discard" if the mode has an unfinished session. */
export const useStartSession = () => {
  const { sessions, notices, bank } = useApp();
  const navigation = useNavigation();
  const t = useStrings(sessionStrings);

  return (mode, scope) => {
    const { ask, showToast } = notices.getState();
    const show = (session) => navigation.navigate('Question', { mode, sessionId: session.id });
    const begin = () => {
      const session = sessions.getState().start(mode, scope);
      if (!session) return showToast(t.noQuestions);
      if (session.questionIds.length < scope?.size) showToast(t.shorterTest(session.questionIds.length));
      return show(session);
    };

    const unfinished = sessions.getState().open[mode];
    if (!unfinished || !MODES[mode].hasResult) return begin();
    return ask({
      title: t.resumeOrDiscard,
      message: t.unfinished(answeredOf(unfinished, bank.has)),
      actions: [
        { label: t.resume, testID: 'resume', onPress: () => show(unfinished) },
        { label: t.discard, testID: 'confirm', variant: 'danger', onPress: begin },
      ],
    });
  };
};
