import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

// The swipe on iOS comes as a POP that the stack aims at itself.
const isBack = ({ type, target }) => type === 'GO_BACK' || (type === 'POP' && Boolean(target));

// The navigator has no record of a browser's history from before a reload, and opens such an entry afresh.
const isBackPastReload = ({ type, payload }, navigation) =>
  type === 'RESET' && !payload.key && payload.routes.length === navigation.getState().routes.length - 1;

/** Handles `beforeRemove`: if it is the Back button's doing, the screen stays and `onClose` is called. */
export const closeInsteadOfLeaving = (event, navigation, onClose) => {
  const { action } = event.data;
  if (!navigation.isFocused() || !(isBack(action) || isBackPastReload(action, navigation))) return;
  event.preventDefault();
  if (!isBack(action)) window.history.forward();
  onClose();
};

export const useBackToClose = (onClose) => {
  const navigation = useNavigation();
  // Before the paint, so that there is no moment when a sheet is seen and Back passes it by.
  useLayoutEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => closeInsteadOfLeaving(event, navigation, onClose)),
    [navigation, onClose],
  );
};
