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
};

export const createSettingsStore = ({ records }) =>
  createStore((set) => ({
    ...DEFAULT_SETTINGS,

    hydrate: ({ settings }) => set({ ...DEFAULT_SETTINGS, ...settings }),

    change: (changes) => {
      set(changes);
      records.saveSettings(changes);
    },
  }));
