import { useCallback } from 'react';
import { useApp } from '../../contexts/AppContext';
import { MODES } from '../../domain/modes';
import { outcomeOf } from '../../domain/scoring';
import { canAnswer } from '../../domain/session';
import { useHaptics } from '../../hooks/useHaptics';
import { useOpenSession } from '../../hooks/useOpenSession';
import OptionList from './OptionList';

const selectChoices = ({ answers, marks, currentIndex }) => ({
  answer: answers[currentIndex],
  struck: marks[currentIndex].struck,
});

const SessionOptions = ({ mode, question, isExplained }) => {
  const { sessions } = useApp();
  const vibrate = useHaptics();
  const { reveals } = MODES[mode];
  const { answer, struck } = useOpenSession(mode, selectChoices);

  const handleChoose = useCallback(
    (choice) => {
      const session = sessions.getState().open[mode];
      if (!session || !canAnswer(session, session.currentIndex, choice)) return;
      sessions.getState().answer(mode, choice);
      vibrate(reveals ? outcomeOf(choice, session.keys[session.currentIndex]) : 'select');
    },
    [sessions, mode, reveals, vibrate],
  );
  const handleStrike = useCallback(
    (option) => sessions.getState().toggleStrike(mode, option),
    [sessions, mode],
  );

  return (
    <OptionList
      question={question}
      answer={answer}
      struck={struck}
      isRevealed={reveals}
      isExplained={isExplained}
      onChoose={handleChoose}
      onStrike={reveals ? undefined : handleStrike}
    />
  );
};

export default SessionOptions;
