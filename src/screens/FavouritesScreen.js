import Screen from '../components/frame/Screen';
import QuestionList from '../components/question/QuestionList';
import NothingYet from '../components/subjects/NothingYet';
import SolveAllButton from '../components/subjects/SolveAllButton';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { starred } from '../domain/picking';
import { useScreenStore } from '../hooks/useScreenStore';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';

const FavouritesScreen = () => {
  const { bank, progress } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(practiceStrings);
  const favourites = useScreenStore(progress, (state) => state.favourites);
  const questions = starred(bank.questions, favourites);
  const title = common.modes.favourites;
  if (questions.length === 0) return <NothingYet title={title} icon="star" message={t.noFavourites} />;

  return (
    <Screen isBare title={title} adPlacement="favourites" footer={<SolveAllButton mode="favourites" />}>
      <QuestionList questions={questions} note={common.questions(questions.length)} />
    </Screen>
  );
};

export default FavouritesScreen;
