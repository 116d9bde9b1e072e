import { useLanguage, useStrings } from '../../contexts/AppearanceContext';
import { standingOn } from '../../domain/progress';
import commonStrings from '../../locales/common';
import statisticsStrings from '../../locales/statistics';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import Section from '../common/Section';
import AccuracyChart from './AccuracyChart';
import ScoreChart from './ScoreChart';
import StudyCalendar from './StudyCalendar';

// More points than this cannot be told apart on a phone. Mock Exams lists every attempt.
const CHARTED_EXAMS = 20;

const HistoryCharts = ({ study: { bank, progress, exams } }) => {
  const language = useLanguage();
  const common = useStrings(commonStrings);
  const t = useStrings(statisticsStrings);
  const scores = exams.slice(-CHARTED_EXAMS).map(({ correct }) => correct);
  const accuracies = bank.subjects.map(({ name, questions }) => {
    const { accuracy } = standingOn(questions, progress);
    return {
      label: name[language],
      share: accuracy,
      value: accuracy === null ? t.notStarted : common.percent(accuracy),
    };
  });

  return (
    <>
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
    </>
  );
};

export default HistoryCharts;
