import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import Screen from '../components/frame/Screen';
import SessionView from '../components/question/SessionView';
import { useApp } from '../contexts/AppContext';
import { MODES } from '../domain/modes';

const QuestionScreen = ({ navigation, route }) => {
  const { mode, sessionId } = route.params;
  const isOpen = useStore(useApp().sessions, ({ open }) => open[mode]?.id === sessionId);

  // A session ends by a tap or by its clock. Either way this is the one road onward.
  useFocusEffect(
    useCallback(() => {
      if (isOpen) return;
      if (MODES[mode].hasResult) navigation.replace('Result', { resultId: sessionId });
      else navigation.pop();
    }, [isOpen, mode, sessionId, navigation]),
  );

  return isOpen ? <SessionView key={sessionId} mode={mode} /> : <Screen start={null} />;
};

export default QuestionScreen;
