import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { clockText } from '../../domain/days';
import { MODES } from '../../domain/modes';
import { paceMinutes } from '../../domain/scoring';
import { useStayAwake } from '../../hooks/useStayAwake';
import sessionStrings from '../../locales/session';
import layout from '../../styles/layout';
import AppText from '../common/AppText';

const LAST_MINUTES_SEC = 300;

const readingOf = (session, seconds = session.remainingSec) => ({
  seconds,
  answered: session.answers.filter((answer) => answer !== null).length,
});

/** The time left and the pace. It keeps its own state, so that a tick renders nothing else. */
const ExamClock = ({ mode }) => {
  const { sessions } = useApp();
  const t = useStrings(sessionStrings);
  const [{ seconds, answered }, setReading] = useState(() => readingOf(sessions.getState().open[mode]));
  useStayAwake();

  useEffect(() => {
    const tick = () => {
      const remainingMs = sessions.getState().tick(mode);
      if (remainingMs === 0) return;
      setReading(readingOf(sessions.getState().open[mode], Math.ceil(remainingMs / 1000)));
      timer = setTimeout(tick, Math.ceil(remainingMs % 1000) || 1000);
    };
    let timer = setTimeout(tick, 1000);
    return () => clearTimeout(timer);
  }, [sessions, mode]);

  const isEnding = seconds <= LAST_MINUTES_SEC;
  return (
    <View style={layout.centre} role="timer" aria-label={t.timeLeft}>
      <AppText variant="clock" color={isEnding ? 'headerAlarm' : 'onHeader'} testID="exam-clock">
        {clockText(seconds)}
      </AppText>
      <AppText variant="barCaption" color={isEnding ? 'headerAlarm' : 'headerGold'} testID="pace">
        {isEnding ? t.lastMinutes : t.pace(paceMinutes(answered, MODES[mode].durationSec - seconds))}
      </AppText>
    </View>
  );
};

export default ExamClock;
