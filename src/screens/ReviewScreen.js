import BasisButton from '../components/basis/BasisButton';
import VerdictSheet from '../components/basis/VerdictSheet';
import ChipRow from '../components/common/ChipRow';
import EmptyState from '../components/common/EmptyState';
import Waiting from '../components/common/Waiting';
import Screen from '../components/frame/Screen';
import OptionList from '../components/question/OptionList';
import QuestionBar from '../components/question/QuestionBar';
import QuestionPage from '../components/question/QuestionPage';
import StepButtons from '../components/question/StepButtons';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { outcomeAt, REVIEW_FILTERS } from '../domain/scoring';
import { liveIndexes } from '../domain/session';
import { useBankItem } from '../hooks/useBankParts';
import { useResult } from '../hooks/useResult';
import { useRouteState } from '../hooks/useRouteState';
import commonStrings from '../locales/common';
import resultStrings from '../locales/result';
import sessionStrings from '../locales/session';

const ReviewScreen = ({ navigation, route }) => {
  const { bank } = useApp();
  const common = useStrings(commonStrings);
  const session = useStrings(sessionStrings);
  const t = useStrings(resultStrings);
  const result = useResult(route.params.resultId);
  const [view, change] = useRouteState({ filter: 'all', place: 0 });

  const indexesOf = (name) =>
    result ? liveIndexes(result, bank.has).filter((at) => REVIEW_FILTERS[name](result, at)) : [];
  const indexes = indexesOf(view.filter);
  const { filter, showsBasis } = view;
  const place = Math.min(view.place, indexes.length - 1);
  const index = indexes[place];
  const [question, loading] = useBankItem(result?.questionIds[index]);
  if (!result) return null;

  const answer = result.answers[index];
  const toggleBasis = () => change({ showsBasis: !showsBasis });
  const handleFilter = (next) => change({ filter: next, place: 0 });
  const filters = Object.keys(REVIEW_FILTERS)
    .filter((name) => name !== 'flagged' || result.mode === 'exam')
    .map((value) => ({
      value,
      label: `${t.filters[value]} ${indexesOf(value).length}`,
    }));
  const footer = indexes.length > 0 && (
    <StepButtons
      indexes={indexes}
      place={place}
      onGo={(next) => change({ place: indexes.indexOf(next), showsBasis: false })}
      endLabel={common.done}
      onEnd={() => navigation.pop()}
    >
      <BasisButton disabled={!question} onPress={toggleBasis} />
    </StepButtons>
  );

  return (
    <Screen
      isBare
      title={t.review}
      footer={footer}
      sheet={showsBasis && <VerdictSheet question={question} answer={answer} onClose={toggleBasis} />}
    >
      <ChipRow
        isBar
        label={t.filter}
        options={filters}
        value={filter}
        onChange={handleFilter}
        testID="filter"
      />
      {indexes.length === 0 && (
        <EmptyState
          icon="check"
          message={t.noneMatch}
          actionLabel={t.showAll}
          onAction={() => handleFilter('all')}
        />
      )}
      {!loading.isReady && <Waiting {...loading} />}
      {question && (
        <>
          <QuestionBar
            questionId={question.id}
            label={`${session.question(index + 1)} · ${session.outcomes[outcomeAt(result, index)]}`}
          />
          <QuestionPage question={question}>
            <OptionList question={question} answer={answer} isRevealed />
          </QuestionPage>
        </>
      )}
    </Screen>
  );
};

export default ReviewScreen;
