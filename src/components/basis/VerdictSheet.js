import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { OPTION_LETTERS } from '../../constants/exam';
import { useStrings } from '../../contexts/AppearanceContext';
import { outcomeOf } from '../../domain/scoring';
import sessionStrings from '../../locales/session';
import layout from '../../styles/layout';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import BasisSheet from './BasisSheet';
import RewardGate from './RewardGate';

const INK = { correct: 'inkSuccess', wrong: 'inkDanger', blank: 'citation' };

const Verdict = ({ outcome }) => {
  const word = useStrings(sessionStrings).outcomes[outcome];
  // The alert role speaks in a browser only.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(word);
  }, [word]);
  return (
    <View style={layout.tightRow} role="alert">
      <Icon name={outcome} color={INK[outcome]} />
      <AppText variant="heading" color={INK[outcome]} role="heading" aria-level={2} testID="verdict">
        {word}
      </AppText>
    </View>
  );
};

/** A question's basis card: the verdict and the right option, the explanation, then the law. */
const VerdictSheet = ({ question, answer, isDaily, ...sheet }) => {
  const t = useStrings(sessionStrings);
  const { correctIndex, options, explanation } = question;

  return (
    <BasisSheet item={question} heading={<Verdict outcome={outcomeOf(answer, correctIndex)} />} {...sheet}>
      <View>
        <AppText variant="caption" color="citation">
          {t.rightAnswer}
        </AppText>
        <AppText
          variant="strong"
          color="ink"
          isTurkish
        >{`${OPTION_LETTERS[correctIndex]}) ${options[correctIndex]}`}</AppText>
      </View>
      <RewardGate rewardId={isDaily ? question.id : null}>
        <AppText color="ink" isTurkish testID="explanation">
          {explanation}
        </AppText>
      </RewardGate>
    </BasisSheet>
  );
};

export default VerdictSheet;
