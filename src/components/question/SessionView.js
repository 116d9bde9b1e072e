import { useOpenSession } from '../../hooks/useOpenSession';
import { usePaintedValue } from '../../hooks/usePaintedValue';
import { useSessionWatch } from '../../hooks/useSessionWatch';
import SessionLayout from './SessionLayout';

const selectCurrent = ({ questionIds, currentIndex, answers }) => ({
  questionIds,
  currentIndex,
  answer: answers[currentIndex],
});

/**
 * An open session of any mode. A tapped option paints first; all else that follows from the answer comes
 * after.
 */
const SessionView = ({ mode }) => {
  const current = useOpenSession(mode, selectCurrent);
  const settled = usePaintedValue(current);
  useSessionWatch(mode);
  return (
    <SessionLayout mode={mode} {...(settled.currentIndex === current.currentIndex ? settled : current)} />
  );
};

export default SessionView;
