import { deferred } from './deferred';

// The calendar library is imported in one place, which keeps it out of the first load.
export default deferred(() => import('./MonthCalendarView'));
