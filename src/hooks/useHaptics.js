import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useApp } from '../contexts/AppContext';

const FEEDBACK = {
  select: () => selectionAsync(),
  correct: () => notificationAsync(NotificationFeedbackType.Success),
  wrong: () => notificationAsync(NotificationFeedbackType.Error),
};

export const useHaptics = () => {
  const { settings } = useApp();
  // A device with no motor rejects the call, and there is nothing to do about that.
  return useCallback((kind) => settings.getState().haptics && FEEDBACK[kind]().catch(() => {}), [settings]);
};
