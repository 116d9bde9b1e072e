import { memo, useCallback, useMemo, useState } from 'react';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { MODES } from '../../domain/modes';
import { liveIndexes } from '../../domain/session';
import { useBankItem } from '../../hooks/useBankParts';
import { useFinishSession } from '../../hooks/useFinishSession';
import commonStrings from '../../locales/common';
import sessionStrings from '../../locales/session';
import VerdictSheet from '../basis/VerdictSheet';
import Waiting from '../common/Waiting';
import Screen from '../frame/Screen';
import ExamClock from './ExamClock';
import FinishButton from './FinishButton';
import NavigatorSheet from './NavigatorSheet';
import SessionBar from './SessionBar';
import SessionFooter from './SessionFooter';
import SessionQuestion from './SessionQuestion';

/** Whether the sheet is open. It opens by itself in the render that reveals the current question's answer. */
const useSessionSheet = (index, isRevealed) => {
  const [isOpen, setOpen] = useState(false);
  const [last, setLast] = useState({ index, isRevealed });
  if (last.index !== index || last.isRevealed !== isRevealed) {
    setLast({ index, isRevealed });
    setOpen(last.index === index && isRevealed);
  }
  return [isOpen, setOpen];
};

/** The Question screen's parts. Its one sheet is the basis card where answers are revealed, else the navigator. */
const SessionLayout = ({ mode, questionIds, currentIndex, answer }) => {
  const { sessions, bank } = useApp();
  const t = useStrings(sessionStrings);
  const modeName = useStrings(commonStrings).modes[mode];
  const { reveals, durationSec } = MODES[mode];

  const indexes = useMemo(() => liveIndexes({ questionIds }, bank.has), [questionIds, bank]);
  const place = indexes.indexOf(currentIndex);
  const [question, loading] = useBankItem(questionIds[currentIndex]);
  // The next question's subject loads while this one is read.
  useBankItem(questionIds[indexes[place + 1]]);

  const isRevealed = reveals && answer !== null && loading.isReady;
  const [isOpen, setOpen] = useSessionSheet(currentIndex, reveals && answer !== null);

  const handleClose = useCallback(() => setOpen(false), [setOpen]);
  const handleToggle = useCallback(() => setOpen((wasOpen) => !wasOpen), [setOpen]);
  const handleGo = useCallback(
    (index) => {
      setOpen(false);
      sessions.getState().goTo(mode, index);
    },
    [sessions, mode, setOpen],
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
        <SessionQuestion
          mode={mode}
          question={question}
          isRevealed={isRevealed}
          canClear={!reveals && answer !== null}
        />
      ) : (
        <Waiting {...loading} />
      )}
    </Screen>
  );
};

export default memo(SessionLayout);
