import { deferred } from './deferred';

// Reanimated is imported in one place, which keeps it out of the first load.
export default deferred(() => import('./MotionView'));
