import { createStore } from 'zustand';
import { DAILY_GOAL } from '../constants/study';

const DEFAULT_SETTINGS = {
  theme: 'dark',
  language: null,
  textScale: 1,
  haptics: true,
  examDate: null,
  dailyGoal: DAILY_GOAL.initial,
  reminderTime: '20:00',
  reminderOn: false,
  reminderAsked: false,
  onboarded: false,
  releasedSubjects: [],
};

export const createSettingsStore = ({ records }) =>
  createStore((set, get) => ({
    ...DEFAULT_SETTINGS,

    hydrate: ({ settings }) => set({ ...DEFAULT_SETTINGS, ...settings }),

    change: (changes) => {
      set(changes);
      records.saveSettings(changes);
    },

    /** Lets practice use the questions that a subject keeps for mocks, or keeps them again. */
    setReleased: (subjectId, isReleased) => {
      const others = get().releasedSubjects.filter((id) => id !== subjectId);
      get().change({ releasedSubjects: isReleased ? [...others, subjectId] : others });
    },
  }));
