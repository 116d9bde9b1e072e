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

const NamedOption = ({ label, question: { options, reasons }, index, isMinor, testID }) => (
  <View>
    <AppText variant="caption" color="citation" testID={testID}>
      {label}
    </AppText>
    <AppText variant={isMinor ? 'label' : 'strong'} color="ink" isTurkish>
      {`${OPTION_LETTERS[index]}) ${options[index]}`}
    </AppText>
    {reasons[index] && (
      <AppText variant="small" color="ink" isTurkish>
        {reasons[index]}
      </AppText>
    )}
  </View>
);

/** A question's basis card: the verdict, the right option and why, why a wrong choice fails, then the law. */
const VerdictSheet = ({ question, answer, isDaily, ...sheet }) => {
  const t = useStrings(sessionStrings);
  const { correctIndex, reasons, explanation } = question;

  return (
    <BasisSheet item={question} heading={<Verdict outcome={outcomeOf(answer, correctIndex)} />} {...sheet}>
      <NamedOption label={t.rightAnswer} question={question} index={correctIndex} testID="right-answer" />
      <RewardGate rewardId={isDaily ? question.id : null}>
        <AppText color="ink" isTurkish testID="explanation">
          {explanation}
        </AppText>
        {reasons[answer] && (
          <NamedOption
            label={t.yourWrongAnswer}
            question={question}
            index={answer}
            isMinor
            testID="wrong-answer"
          />
        )}
      </RewardGate>
    </BasisSheet>
  );
};

export default VerdictSheet;
