import { createStore } from 'zustand';

/** What outlives a screen, but not the app: the reward that an ad has earned, and unsent reports by item id. */
export const createScratchStore = () =>
  createStore((set, get) => ({
    grantedReward: null,
    reportDrafts: {},

    draftReport: (id, note) => set({ reportDrafts: { ...get().reportDrafts, [id]: note } }),
  }));
