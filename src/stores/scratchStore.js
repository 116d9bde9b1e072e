import { createStore } from 'zustand';

/** What outlives a screen, but not the app: an ad's reward, unsent reports by item id, a hint already given. */
export const createScratchStore = () =>
  createStore((set, get) => ({
    grantedReward: null,
    reportDrafts: {},
    wasGuessExplained: false,

    draftReport: (id, note) => set({ reportDrafts: { ...get().reportDrafts, [id]: note } }),
  }));
