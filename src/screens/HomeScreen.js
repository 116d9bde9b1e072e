import ForecastPanel from '../components/coach/ForecastPanel';
import PlanStep from '../components/coach/PlanStep';
import IconButton from '../components/common/IconButton';
import Screen from '../components/frame/Screen';
import Countdown from '../components/home/Countdown';
import DailyQuestion from '../components/home/DailyQuestion';
import HomeTiles from '../components/home/HomeTiles';
import ResumeBanner from '../components/home/ResumeBanner';
import TodaySummary from '../components/home/TodaySummary';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { localDay } from '../domain/days';
import { questionOfTheDay } from '../domain/picking';
import { resumable } from '../domain/session';
import { useScreenStore } from '../hooks/useScreenStore';
import { useStudy } from '../hooks/useStudy';
import commonStrings from '../locales/common';

const HomeScreen = ({ navigation }) => {
  const { bank, sessions, services } = useApp();
  const t = useStrings(commonStrings);
  const study = useStudy();
  const { today, progress } = study;
  const open = useScreenStore(sessions, (state) => state.open);
  const daily = questionOfTheDay(bank.examQuestions, today);
  const known = progress.questions[daily?.id];
  const isPlanUnderWay = open.plan && localDay(open.plan.startedAt, services.clock.zone()) === today;

  return (
    <Screen
      title={t.appName}
      start={
        <IconButton
          icon="search"
          label={t.search}
          color="onHeader"
          onPress={() => navigation.navigate('Search')}
        />
      }
      end={
        <IconButton
          icon="settings"
          label={t.settings}
          color="onHeader"
          onPress={() => navigation.navigate('Preferences')}
        />
      }
    >
      <Countdown today={today} />
      <TodaySummary days={progress.days} today={today} />
      {resumable(open).map((session, index) => (
        <ResumeBanner
          key={session.id}
          session={session}
          testID={index === 0 ? 'resume-banner' : `resume-${session.mode}`}
        />
      ))}
      {!isPlanUnderWay && <PlanStep study={study} />}
      <ForecastPanel study={study} />
      {daily && (
        <DailyQuestion
          questionId={daily.id}
          answer={known?.reviewedDay === today ? known.lastChoice : null}
        />
      )}
      <HomeTiles study={study} />
    </Screen>
  );
};

export default HomeScreen;
