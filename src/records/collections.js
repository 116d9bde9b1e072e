import { foldReviews, NO_CARD_PROGRESS } from '../domain/cards';
import { foldAnswers, NO_PROGRESS } from '../domain/progress';
import { chunkedLog } from './chunkedLog';
import { logSummary } from './logSummary';
import * as schemas from './schemas';
import * as sessionSchemas from './sessionSchemas';
import { answerSummary, reviewSummary } from './summarySchemas';

// A full chunk of answers is about 6 KB, and one of results about 16 KB.
const ROWS = { capacity: 120 };
const RESULTS = { capacity: 1800, weightOf: ({ questionIds }) => questionIds.length + 12 };

const singleValue = (name, kind) => ({
  kind,
  readAll: async (shelf) => (await shelf.read(name, kind)).records,
  writeAll: (shelf, records) => shelf.write(name, kind, records),
  update: (shelf, change) => shelf.update(name, kind, change),
  remove: (shelf) => shelf.remove(name),
});

export const settings = singleValue('settings', schemas.setting);
export const favourites = singleValue('favourites', schemas.favourite);

export const answers = chunkedLog('answers', schemas.answer, ROWS);
export const reviews = chunkedLog('reviews', schemas.review, ROWS);

// Mocks are apart from other results, since launch needs them and only Search needs the rest.
export const exams = chunkedLog('exams', sessionSchemas.result, RESULTS);
export const tests = chunkedLog('tests', sessionSchemas.result, RESULTS);

// Named by its id, so that a new session never has to read, or overwrite, an earlier one.
export const storedSession = (id) => singleValue(`sessions/${id}`, sessionSchemas.session);

export const sessions = {
  kind: sessionSchemas.session,
  ids: (shelf) => shelf.namesIn('sessions'),
  readAll: async (shelf) =>
    (await Promise.all(sessions.ids(shelf).map((id) => storedSession(id).readAll(shelf)))).flat(),
  writeAll: async (shelf, records) => {
    for (const session of records) await storedSession(session.id).writeAll(shelf, [session]);
  },
};

export const progress = logSummary(answers, answerSummary, { empty: NO_PROGRESS, fold: foldAnswers });
export const cardProgress = logSummary(reviews, reviewSummary, {
  empty: NO_CARD_PROGRESS,
  fold: foldReviews,
});

/** Everything that cannot be worked out again, which is what a backup holds. */
export const PRIMARY = { settings, favourites, answers, reviews, exams, tests, sessions };
