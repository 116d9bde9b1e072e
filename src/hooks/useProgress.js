import { useMemo } from 'react';
import { useApp } from '../contexts/AppContext';
import { withOpenExam } from '../domain/session';
import { useScreenStore } from './useScreenStore';

/** The fold of the answer log, with an open exam's answers laid over it. */
export const useProgress = () => {
  const { progress, sessions } = useApp();
  const logged = useScreenStore(progress, (state) => state.progress);
  const exam = useScreenStore(sessions, (state) => state.open.exam);
  return useMemo(() => withOpenExam(logged, exam), [logged, exam]);
};
