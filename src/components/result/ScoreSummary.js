import { View } from 'react-native';
import { EXAM_QUESTIONS, EXAM_SECONDS, PASS_MARK } from '../../constants/exam';
import { PRACTICE_SIZES } from '../../constants/study';
import { useStrings } from '../../contexts/AppearanceContext';
import { PASSING_ACCURACY, projectedScore, reachedCount, shortfall } from '../../domain/scoring';
import { useDates } from '../../hooks/useDates';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import commonStrings from '../../locales/common';
import resultStrings from '../../locales/result';
import layout from '../../styles/layout';
import ScoreArc from '../charts/ScoreArc';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import OutcomeFigures from './OutcomeFigures';
import PassSeal from './PassSeal';

const ScoreSummary = ({ result }) => {
  const common = useStrings(commonStrings);
  const t = useStrings(resultStrings);
  const titleOf = useSessionTitle();
  const dates = useDates();

  const isExam = result.mode === 'exam';
  const total = isExam ? EXAM_QUESTIONS : result.questionIds.length;
  const reached = isExam ? total : reachedCount(result);
  const score = projectedScore(result.correct, reached);
  const missing = shortfall(score);
  const examNote =
    result.usedSec === EXAM_SECONDS ? t.timeRanOut : t.timeUsed(Math.max(1, Math.ceil(result.usedSec / 60)));
  const practiceNote = reached < PRACTICE_SIZES[0] ? t.tooFewToTell : t.rateGap(missing);

  return (
    <>
      <Panel>
        <AppText
          variant="caption"
          color="muted"
          style={layout.centreText}
        >{`${titleOf(result)} · ${dates.ofTime(result.finishedAt)}`}</AppText>
        <ScoreArc
          notchLabel={isExam ? PASS_MARK : common.percent(PASSING_ACCURACY)}
          share={score / EXAM_QUESTIONS}
          label={t.arc(result.correct, reached || total)}
        >
          <AppText variant="hero" testID="score">
            {result.correct}
          </AppText>
          <AppText variant="barCaption" color="muted">
            {t.outOf(reached || total)}
          </AppText>
        </ScoreArc>
        <View style={[layout.centre, layout.tightStack]}>
          {isExam && missing === 0 && <PassSeal />}
          <AppText
            variant="heading"
            role="heading"
            aria-level={2}
            style={layout.centreText}
            testID="threshold-message"
          >
            {isExam ? common.threshold(missing) : t.atThisRate(score)}
          </AppText>
          <AppText variant="small" color="muted" style={layout.centreText}>
            {isExam ? examNote : practiceNote}
          </AppText>
          {result.newCount !== null && (
            <AppText variant="small" color="muted" style={layout.centreText} testID="new-count">
              {t.newQuestions(result.newCount)}
            </AppText>
          )}
        </View>
      </Panel>
      <Panel>
        <OutcomeFigures figureOf={(outcome) => result[outcome]} testID="count" />
      </Panel>
    </>
  );
};

export default ScoreSummary;
