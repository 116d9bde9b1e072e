import { createStore } from 'zustand';

/** Keeps the system's one daily reminder in step with the settings. `obstacle` says why it cannot be on. */
export const createReminderStore = ({ reminders, settings, notices }) => {
  // One at a time, so that the last time chosen is the one left scheduled.
  let turn = Promise.resolve();

  return createStore((set) => {
    const inTurn = (task) => {
      if (reminders.isAvailable) turn = turn.then(task).catch(() => set({ obstacle: 'failed' }));
      return turn;
    };

    return {
      obstacle: reminders.isAvailable ? null : 'unavailable',

      turnOn: () =>
        inTurn(async () => {
          const isGranted = await reminders.requestPermission();
          set({ obstacle: isGranted ? null : 'denied' });
          settings.getState().change({ reminderOn: isGranted, reminderAsked: true });
        }),

      sync: (message) =>
        inTurn(async () => {
          // The settings in memory may be defaults that stand in for the real ones.
          if (notices.getState().cannotRead) return;
          const isPermitted = await reminders.isPermitted();
          const { reminderOn, reminderAsked, reminderTime, change } = settings.getState();
          set({ obstacle: reminderAsked && !isPermitted ? 'denied' : null });
          if (reminderOn && !isPermitted) change({ reminderOn: false });
          await (reminderOn && isPermitted ? reminders.schedule(reminderTime, message) : reminders.cancel());
        }),
    };
  });
};
