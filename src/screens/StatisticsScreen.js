import HistoryCharts from '../components/charts/HistoryCharts';
import ForecastPanel from '../components/coach/ForecastPanel';
import AfterPaint from '../components/common/AfterPaint';
import AppText from '../components/common/AppText';
import EmptyState from '../components/common/EmptyState';
import Figures from '../components/common/Figures';
import Panel from '../components/common/Panel';
import Screen from '../components/frame/Screen';
import { useStrings } from '../contexts/AppearanceContext';
import { standingOn, totalAnswers } from '../domain/progress';
import { longestStreak } from '../domain/streak';
import { useStudy } from '../hooks/useStudy';
import coachStrings from '../locales/coach';
import commonStrings from '../locales/common';
import statisticsStrings from '../locales/statistics';

const StatisticsScreen = ({ navigation }) => {
  const common = useStrings(commonStrings);
  const t = useStrings(statisticsStrings);
  const { method } = useStrings(coachStrings);
  const study = useStudy();
  const { bank, progress, exams } = study;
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

  const figures = [
    { value: solved, label: t.solved, testID: 'total-solved' },
    {
      value: common.percent(standingOn(bank.examQuestions, progress).accuracy),
      label: common.accuracy,
      testID: 'total-accuracy',
    },
    { value: longestStreak(progress.days), label: t.longestStreak, testID: 'longest-streak' },
  ];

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
        <HistoryCharts study={study} />
      </AfterPaint>
    </Screen>
  );
};

export default StatisticsScreen;
