import { createStore } from 'zustand';

/** What the app has to tell or ask the candidate, whichever screen is open. */
export const createNoticeStore = () =>
  createStore((set) => ({
    cannotSave: false,
    cannotRead: false,
    toast: null,
    dialog: null,
    isBusy: false,

    showToast: (message) => set({ toast: { message } }),
    setBusy: (isBusy) => set({ isBusy }),
    hideToast: () => set({ toast: null }),

    /** `dialog` is `{ title, message, actions: [{ label, variant, testID, onPress }] }`; Cancel is added. */
    ask: (dialog) => set({ dialog }),
    closeDialog: () => set({ dialog: null }),
  }));
