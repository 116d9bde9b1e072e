import { createStore } from 'zustand';
import { foldReviews } from '../domain/cards';
import { localDay } from '../domain/days';
import { idsOf } from '../domain/lists';
import { NO_PROGRESS } from '../domain/progress';
import { foldLater } from './foldLater';

export const createProgressStore = ({ records, clock }) =>
  createStore((set, get) => ({
    progress: NO_PROGRESS,
    favourites: {},
    cards: {},
    exams: [],
    // Until `loadTests`, only those finished since launch.
    tests: [],
    hasAllTests: false,

    hydrate: ({ progress, favourites, cards, exams }) => set({ progress, favourites, cards, exams }),

    forgetTests: () => set({ tests: [], hasAllTests: false }),

    loadTests: async () => {
      const stored = !get().hasAllTests && (await records.readTests().catch(() => null));
      if (!stored) return;
      const storedIds = new Set(idsOf(stored));
      set({ tests: [...stored, ...get().tests.filter(({ id }) => !storedIds.has(id))], hasAllTests: true });
    },

    countAnswers: (answers, before = get().progress) => set({ progress: foldLater(before, answers) }),

    addResult: (result) => {
      const list = result.mode === 'exam' ? 'exams' : 'tests';
      set({ [list]: [...get()[list], result] });
    },

    toggleFavourite: (id) => {
      const { [id]: existing, ...others } = get().favourites;
      const favourite = existing ? null : { createdAt: clock.now() };
      set({ favourites: favourite ? { ...others, [id]: favourite } : others });
      records.saveFavourite(id, favourite);
    },

    reviewCard: (cardId, knewIt) => {
      const reviewedAt = clock.now();
      const review = { cardId, knewIt, reviewedAt, day: localDay(reviewedAt, clock.zone()) };
      set(foldReviews(get(), [review]));
      records.logReview(review);
    },

    closeDeck: () => records.summariseReviews(),
  }));

export const selectResult = (resultId) => (state) =>
  state.exams.find(({ id }) => id === resultId) ?? state.tests.find(({ id }) => id === resultId);
