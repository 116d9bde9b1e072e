import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { MODES } from '../../domain/modes';
import { outcomeOf } from '../../domain/scoring';
import { canAnswer, liveIndexes } from '../../domain/session';
import { useBankParts } from '../../hooks/useBankParts';
import { useHaptics } from '../../hooks/useHaptics';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useSessionWatch } from '../../hooks/useSessionWatch';
import commonStrings from '../../locales/common';
import sessionStrings from '../../locales/session';
import VerdictSheet from '../basis/VerdictSheet';
import Button from '../common/Button';
import Waiting from '../common/Waiting';
import Screen from '../frame/Screen';
import ExamClock from './ExamClock';
import FinishButton from './FinishButton';
import NavigatorSheet from './NavigatorSheet';
import QuestionPage from './QuestionPage';
import SessionBar from './SessionBar';
import SessionFooter from './SessionFooter';

const selectCurrent = ({ questionIds, currentIndex, answers, marks }) => ({
  questionIds,
  currentIndex,
  answer: answers[currentIndex],
  struck: marks[currentIndex].struck,
});

/** An open session of any mode. Its one sheet is the basis card where answers are revealed, else the navigator. */
const SessionView = ({ mode }) => {
  const { sessions, bank } = useApp();
  const t = useStrings(sessionStrings);
  const modeName = useStrings(commonStrings).modes[mode];
  const vibrate = useHaptics();
  const { reveals, durationSec } = MODES[mode];
  const { questionIds, currentIndex, answer, struck } = useOpenSession(mode, selectCurrent);
  // The question that the sheet was opened on, so that moving to another closes it.
  const [sheetIndex, setSheetIndex] = useState(null);
  useSessionWatch(mode);

  const indexes = useMemo(() => liveIndexes({ questionIds }, bank.has), [questionIds, bank]);
  const place = indexes.indexOf(currentIndex);
  const partsOf = (some) => some.map((index) => bank.subjectOf(questionIds[index]).id);
  const loading = useBankParts(partsOf([currentIndex]));
  useBankParts(partsOf(indexes.slice(place + 1, place + 2)));

  const question = bank.item(questionIds[currentIndex]);
  const isRevealed = reveals && answer !== null;
  // The tapped option is marked in the first frame. The reasons and the basis card, which are long, follow.
  const isExplained = useDeferredValue(isRevealed) && isRevealed;

  const handleChoose = useCallback(
    (choice) => {
      const session = sessions.getState().open[mode];
      if (!session || !canAnswer(session, session.currentIndex, choice)) return;
      sessions.getState().answer(mode, choice);
      vibrate(reveals ? outcomeOf(choice, session.keys[session.currentIndex]) : 'select');
      if (reveals) setSheetIndex(session.currentIndex);
    },
    [sessions, mode, reveals, vibrate],
  );
  const handleStrike = useCallback(
    (option) => sessions.getState().toggleStrike(mode, option),
    [sessions, mode],
  );
  const handleClose = useCallback(() => setSheetIndex(null), []);
  const handleToggle = useCallback(
    () => setSheetIndex((open) => (open === currentIndex ? null : currentIndex)),
    [currentIndex],
  );
  const handleGo = useCallback(
    (index) => {
      setSheetIndex(null);
      sessions.getState().goTo(mode, index);
    },
    [sessions, mode],
  );

  const header = useMemo(
    () => ({ title: durationSec ? <ExamClock mode={mode} /> : modeName, end: <FinishButton mode={mode} /> }),
    [durationSec, mode, modeName],
  );

  const sheet = reveals ? (
    <VerdictSheet question={question} answer={answer} isDaily={mode === 'daily'} onClose={handleClose} />
  ) : (
    <NavigatorSheet mode={mode} indexes={indexes} onGo={handleGo} onClose={handleClose} />
  );

  return (
    <Screen
      isBare
      {...header}
      toolbar={
        <SessionBar
          mode={mode}
          label={t.place(place + 1, indexes.length)}
          questionId={questionIds[currentIndex]}
          isRevealed={isExplained}
        />
      }
      sheet={sheetIndex === currentIndex && (isExplained || !reveals) && sheet}
      footer={
        <SessionFooter
          mode={mode}
          indexes={indexes}
          place={place}
          isRevealed={isExplained && loading.isReady}
          onGo={handleGo}
          onToggleSheet={handleToggle}
        />
      }
    >
      {question ? (
        <QuestionPage
          question={question}
          answer={answer}
          struck={struck}
          isRevealed={isRevealed}
          isExplained={isExplained}
          onChoose={handleChoose}
          onStrike={reveals ? undefined : handleStrike}
        >
          {!reveals && answer !== null && (
            <Button
              variant="quiet"
              icon="erase"
              label={t.clear}
              onPress={() => handleChoose(null)}
              testID="clear-answer"
            />
          )}
        </QuestionPage>
      ) : (
        <Waiting {...loading} />
      )}
    </Screen>
  );
};

export default SessionView;
