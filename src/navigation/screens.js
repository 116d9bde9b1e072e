import { deferred } from '../components/common/deferred';
import HomeScreen from '../screens/HomeScreen';

// Only Home is in the first load.
const later = (names) =>
  Object.fromEntries(names.map((name) => [name, deferred(() => import('./laterScreens'), name)]));

export const STACK_SCREENS = later([
  'Question',
  'Privacy',
  'Subject',
  'Topic',
  'Result',
  'Review',
  'Lookup',
  'Report',
  'Gains',
  'PlanCards',
  'Mistakes',
  'Difficult',
  'Favourites',
  'Deck',
  'DeadlineTable',
  'Search',
  'Professions',
  'Track',
  'Road',
  'Preferences',
  'About',
]);

export const TAB_SCREENS = { Home: HomeScreen, ...later(['Subjects', 'Exams', 'Cards', 'Statistics']) };

// The stores link to the privacy page, so it opens for someone who has never used the app.
export const FIRST_LAUNCH_SCREENS = later(['Onboarding', 'Privacy']);
