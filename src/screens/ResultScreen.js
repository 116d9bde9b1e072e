import PlanStep from '../components/coach/PlanStep';
import AfterPaint from '../components/common/AfterPaint';
import Button from '../components/common/Button';
import Screen from '../components/frame/Screen';
import ChangedAnswers from '../components/result/ChangedAnswers';
import GapTopics from '../components/result/GapTopics';
import ScoreSummary from '../components/result/ScoreSummary';
import SubjectBreakdown from '../components/result/SubjectBreakdown';
import TimeSpent from '../components/result/TimeSpent';
import { useStrings } from '../contexts/AppearanceContext';
import { useResult } from '../hooks/useResult';
import { useStudy } from '../hooks/useStudy';
import commonStrings from '../locales/common';
import resultStrings from '../locales/result';
import layout from '../styles/layout';

const ResultScreen = ({ navigation, route }) => {
  const common = useStrings(commonStrings);
  const t = useStrings(resultStrings);
  const result = useResult(route.params.resultId);
  const study = useStudy();
  if (!result) return null;

  const footer = (
    <>
      <Button
        isInBar
        variant="outline"
        label={common.done}
        onPress={navigation.goBack}
        style={layout.fill}
        testID="close-result"
      />
      <Button
        isInBar
        label={t.review}
        onPress={() => navigation.navigate('Review', route.params)}
        style={layout.fill}
        testID="review"
      />
    </>
  );

  return (
    <Screen title={t.title} footer={footer}>
      <ScoreSummary result={result} />
      {result.mode === 'plan' && <PlanStep study={study} opening="replace" />}
      {result.mode === 'exam' && <GapTopics result={result} study={study} />}
      <AfterPaint>
        <SubjectBreakdown result={result} />
        {result.seconds && <TimeSpent result={result} />}
        {result.firstChoices && <ChangedAnswers result={result} />}
      </AfterPaint>
    </Screen>
  );
};

export default ResultScreen;
