/** Records the calls. `answer` is what the user says when asked; `scheduled` is what the system holds. */
export const createRecordingReminders = ({ answer = 'granted' } = {}) => {
  const reminders = {
    isAvailable: true,
    status: 'undetermined',
    scheduled: null,
    calls: [],
    isPermitted: async () => reminders.status === 'granted',
    requestPermission: async () => {
      if (reminders.status === 'undetermined') reminders.status = answer;
      return reminders.status === 'granted';
    },
    schedule: async (time, message) => {
      reminders.calls.push(`schedule ${time}`);
      reminders.scheduled = { time, message };
    },
    cancel: async () => {
      reminders.calls.push('cancel');
      reminders.scheduled = null;
    },
  };
  return reminders;
};
