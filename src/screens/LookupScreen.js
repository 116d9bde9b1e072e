import { useState } from 'react';
import BasisButton from '../components/basis/BasisButton';
import VerdictSheet from '../components/basis/VerdictSheet';
import AppText from '../components/common/AppText';
import Waiting from '../components/common/Waiting';
import Screen from '../components/frame/Screen';
import OptionList from '../components/question/OptionList';
import QuestionBar from '../components/question/QuestionBar';
import QuestionPage from '../components/question/QuestionPage';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { useBankItem } from '../hooks/useBankParts';
import sessionStrings from '../locales/session';
import layout from '../styles/layout';

/** One question outside any session, as opened from a list or from Search. */
const LookupScreen = ({ route }) => {
  const { questionId, dailyAnswer = null } = route.params;
  const isDaily = dailyAnswer !== null;
  const { bank } = useApp();
  const t = useStrings(sessionStrings);
  const [question, loading] = useBankItem(questionId);
  const [{ answer, isRevealed, showsBasis }, setView] = useState({
    answer: dailyAnswer,
    isRevealed: isDaily,
  });

  const toggleBasis = () => setView({ answer, isRevealed: true, showsBasis: !showsBasis });
  const handleChoose = (choice) =>
    isRevealed || setView({ answer: choice, isRevealed: true, showsBasis: true });

  return (
    <Screen
      isBare
      title={t.lookup}
      footer={<BasisButton disabled={!question} onPress={toggleBasis} />}
      sheet={
        showsBasis && (
          <VerdictSheet question={question} answer={answer} isDaily={isDaily} onClose={toggleBasis} />
        )
      }
    >
      {question ? (
        <>
          <QuestionBar questionId={questionId} label={bank.topic(question.topicId).name} />
          <QuestionPage question={question}>
            <OptionList question={question} answer={answer} isRevealed={isRevealed} onChoose={handleChoose} />
            {!isDaily && (
              <AppText variant="caption" color="muted" style={layout.centreText}>
                {t.notCounted}
              </AppText>
            )}
          </QuestionPage>
        </>
      ) : (
        <Waiting {...loading} />
      )}
    </Screen>
  );
};

export default LookupScreen;
