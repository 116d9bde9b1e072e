import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useApp } from '../contexts/AppContext';
import { selectResult } from '../stores/progressStore';
import { useScreenStore } from './useScreenStore';

/**
 * A finished session. A browser's address can name one that launch has not read, which is then loaded, or one
 * that is gone, and the screen then closes.
 */
export const useResult = (resultId) => {
  const navigation = useNavigation();
  const { progress } = useApp();
  const result = useScreenStore(progress, selectResult(resultId));
  useFocusEffect(
    useCallback(() => {
      if (result) return;
      const closeIfGone = () =>
        selectResult(resultId)(progress.getState()) || (navigation.isFocused() && navigation.popToTop());
      progress.getState().loadTests().then(closeIfGone);
    }, [result, resultId, progress, navigation]),
  );
  return result;
};
