import { useMemo } from 'react';
import { useApp } from '../contexts/AppContext';
import { studyContext } from '../domain/studyContext';
import { useProgress } from './useProgress';
import { useScreenStore } from './useScreenStore';
import { useToday } from './useToday';

/** The candidate's `studyContext`. It is the same object until something in it changes. */
export const useStudy = () => {
  const { bank, ...stores } = useApp();
  const progress = useProgress();
  const cards = useScreenStore(stores.progress, (state) => state.cards);
  const favourites = useScreenStore(stores.progress, (state) => state.favourites);
  const exams = useScreenStore(stores.progress, (state) => state.exams);
  const settings = useScreenStore(stores.settings, (state) => state);
  const today = useToday();
  return useMemo(
    () => studyContext({ bank, progress, cards, favourites, exams, settings, today }),
    [bank, progress, cards, favourites, exams, settings, today],
  );
};
