import AccuracyChart from '../components/charts/AccuracyChart';
import ScoreChart from '../components/charts/ScoreChart';
import StudyCalendar from '../components/charts/StudyCalendar';
import ForecastPanel from '../components/coach/ForecastPanel';
import AfterPaint from '../components/common/AfterPaint';
import AppText from '../components/common/AppText';
import EmptyState from '../components/common/EmptyState';
import Figures from '../components/common/Figures';
import Panel from '../components/common/Panel';
import Section from '../components/common/Section';
import Screen from '../components/frame/Screen';
import { useApp } from '../contexts/AppContext';
import { useLanguage, useStrings } from '../contexts/AppearanceContext';
import { standingOn, totalAnswers } from '../domain/progress';
import { longestStreak } from '../domain/streak';
import { useScreenStore } from '../hooks/useScreenStore';
import { useStudy } from '../hooks/useStudy';
import coachStrings from '../locales/coach';
import commonStrings from '../locales/common';
import statisticsStrings from '../locales/statistics';

// More points than this cannot be told apart on a phone. Mock Exams lists every attempt.
const CHARTED_EXAMS = 20;

const StatisticsScreen = ({ navigation }) => {
  const { bank, progress: store } = useApp();
  const language = useLanguage();
  const common = useStrings(commonStrings);
  const t = useStrings(statisticsStrings);
  const { method } = useStrings(coachStrings);
  const study = useStudy();
  const { progress } = study;
  const exams = useScreenStore(store, (state) => state.exams);
  const solved = totalAnswers(bank.questions, progress);

  if (solved === 0 && exams.length === 0) {
    return (
      <Screen title={common.tabs.Statistics}>
        <EmptyState
          icon="statistics"
          message={t.empty}
          actionLabel={t.startFirst}
          onAction={() => navigation.navigate('Subjects')}
        />
      </Screen>
    );
  }

  const scores = exams.slice(-CHARTED_EXAMS).map(({ correct }) => correct);
  const figures = [
    { value: solved, label: t.solved, testID: 'total-solved' },
    {
      value: common.percent(standingOn(bank.examQuestions, progress).accuracy),
      label: common.accuracy,
      testID: 'total-accuracy',
    },
    { value: longestStreak(progress.days), label: t.longestStreak, testID: 'longest-streak' },
  ];
  const accuracies = bank.subjects.map(({ name, questions }) => {
    const { accuracy } = standingOn(questions, progress);
    return {
      label: name[language],
      share: accuracy,
      value: accuracy === null ? t.notStarted : common.percent(accuracy),
    };
  });

  return (
    <Screen title={common.tabs.Statistics}>
      <Panel>
        <Figures figures={figures} />
      </Panel>
      <ForecastPanel study={study}>
        <AppText variant="caption" color="muted">
          {method}
        </AppText>
      </ForecastPanel>
      <AfterPaint>
        <Section title={exams.length > CHARTED_EXAMS ? t.latest(CHARTED_EXAMS) : t.mockScores}>
          <Panel>
            {scores.length > 0 ? (
              <ScoreChart scores={scores} label={t.scoresRead(scores)} />
            ) : (
              <AppText color="muted">{t.noMocks}</AppText>
            )}
          </Panel>
        </Section>
        <Section title={t.bySubject}>
          <Panel>
            <AccuracyChart rows={accuracies} />
          </Panel>
        </Section>
        <Section title={t.studyDays}>
          <Panel>
            <StudyCalendar days={progress.days} />
          </Panel>
        </Section>
      </AfterPaint>
    </Screen>
  );
};

export default StatisticsScreen;
