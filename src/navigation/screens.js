import { deferred } from '../components/common/deferred';
import HomeScreen from '../screens/HomeScreen';

// Only Home is in the first load. The others are fetched after it in this order, the most needed first.
const QuestionScreen = deferred(() => import('../screens/QuestionScreen'));

export const TAB_SCREENS = {
  Home: HomeScreen,
  Subjects: deferred(() => import('../screens/SubjectsScreen')),
  Exams: deferred(() => import('../screens/MockExamsScreen')),
  Cards: deferred(() => import('../screens/CardsScreen')),
  Statistics: deferred(() => import('../screens/StatisticsScreen')),
};

export const STACK_SCREENS = {
  Question: QuestionScreen,
  Subject: deferred(() => import('../screens/SubjectDetailScreen')),
  Topic: deferred(() => import('../screens/TopicScreen')),
  Result: deferred(() => import('../screens/ResultScreen')),
  Review: deferred(() => import('../screens/ReviewScreen')),
  Lookup: deferred(() => import('../screens/LookupScreen')),
  Mistakes: deferred(() => import('../screens/MistakesScreen')),
  Difficult: deferred(() => import('../screens/DifficultScreen')),
  Favourites: deferred(() => import('../screens/FavouritesScreen')),
  Deck: deferred(() => import('../screens/DeckScreen')),
  DeadlineTable: deferred(() => import('../screens/DeadlineTableScreen')),
  Search: deferred(() => import('../screens/SearchScreen')),
  Professions: deferred(() => import('../screens/ProfessionsScreen')),
  Track: deferred(() => import('../screens/TrackScreen')),
  Road: deferred(() => import('../screens/RoadScreen')),
  Preferences: deferred(() => import('../screens/PreferencesScreen')),
  About: deferred(() => import('../screens/AboutScreen')),
};

export const OnboardingScreen = deferred(() => import('../screens/OnboardingScreen'));
