import { memo, startTransition, useCallback, useMemo, useState } from 'react';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { MODES } from '../../domain/modes';
import { liveIndexes } from '../../domain/session';
import { useBankItem } from '../../hooks/useBankParts';
import { useFinishSession } from '../../hooks/useFinishSession';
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
import SessionOptions from './SessionOptions';

/** The Question screen's parts. Its one sheet is the basis card where answers are revealed, else the navigator. */
const SessionLayout = ({ mode, questionIds, currentIndex, answer }) => {
  const { sessions, bank } = useApp();
  const t = useStrings(sessionStrings);
  const modeName = useStrings(commonStrings).modes[mode];
  const { reveals, durationSec } = MODES[mode];
  // The question that the sheet was opened on, so that moving to another closes it.
  const [sheetIndex, setSheetIndex] = useState(null);

  const indexes = useMemo(() => liveIndexes({ questionIds }, bank.has), [questionIds, bank]);
  const place = indexes.indexOf(currentIndex);
  const [question, loading] = useBankItem(questionIds[currentIndex]);
  // The next question's subject loads while this one is read.
  useBankItem(questionIds[indexes[place + 1]]);

  const isRevealed = reveals && answer !== null && loading.isReady;
  const isOpen = sheetIndex === currentIndex && (isRevealed || !reveals);

  const handleReveal = useCallback((index) => startTransition(() => setSheetIndex(index)), []);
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

  const handleFinish = useFinishSession(mode, handleGo);

  const header = useMemo(
    () => ({
      title: durationSec ? <ExamClock mode={mode} /> : modeName,
      end: <FinishButton onPress={handleFinish} />,
    }),
    [durationSec, mode, modeName, handleFinish],
  );

  const sheet = reveals ? (
    question && (
      <VerdictSheet
        key={question.id}
        isOpen={isOpen}
        question={question}
        answer={answer}
        isDaily={mode === 'daily'}
        onClose={handleClose}
      />
    )
  ) : (
    <NavigatorSheet isOpen={isOpen} mode={mode} indexes={indexes} onGo={handleGo} onClose={handleClose} />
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
          isRevealed={isRevealed}
        />
      }
      sheet={sheet}
      isCovered={isOpen}
      footer={
        <SessionFooter
          mode={mode}
          indexes={indexes}
          place={place}
          isRevealed={isRevealed}
          onGo={handleGo}
          onEnd={handleFinish}
          onToggleSheet={handleToggle}
        />
      }
    >
      {question ? (
        <QuestionPage question={question}>
          <SessionOptions mode={mode} question={question} isExplained={isRevealed} onReveal={handleReveal} />
          {!reveals && answer !== null && (
            <Button
              variant="quiet"
              icon="erase"
              label={t.clear}
              onPress={() => sessions.getState().answer(mode, null)}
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

export default memo(SessionLayout);
