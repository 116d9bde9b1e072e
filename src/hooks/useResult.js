import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApp } from '../contexts/AppContext';
import { selectResult } from '../stores/progressStore';
import { useScreenStore } from './useScreenStore';

/** A finished session. A browser's history can lead to one that a reset has deleted; the screen then closes. */
export const useResult = (resultId) => {
  const navigation = useNavigation();
  const result = useScreenStore(useApp().progress, selectResult(resultId));
  useEffect(() => {
    if (!result) navigation.popToTop();
  }, [result, navigation]);
  return result;
};
