import { NO_PROGRESS } from '../domain/progress';
import { isFinished, isOpen } from '../domain/session';
import * as stored from './collections';
import { draftOver } from './draftOver';
import { keyedById } from './encoding';
import { createGenerations } from './generations';
import { readOpenSessions, recoverSessions, saveSession } from './sessionWrites';
import { createWriteQueue } from './writeQueue';

/** What launch reads, and what the app runs on in place of a part that cannot be read. */
const LAUNCH_PARTS = {
  // Onboarding must not run again over settings that are there but unreadable.
  settings: [async (shelf) => Object.fromEntries(await stored.settings.readAll(shelf)), { onboarded: true }],
  favourites: [async (shelf) => keyedById(await stored.favourites.readAll(shelf)), {}],
  progress: [stored.progress.read, NO_PROGRESS],
  cards: [async (shelf) => (await stored.cardProgress.read(shelf)).cards, {}],
  exams: [async (shelf) => (await stored.exams.readAll(shelf)).filter(isFinished), []],
  sessions: [readOpenSessions, []],
};

/** The candidate's records. Writes return at once; `onDrained(allSaved)` tells how they went. */
export const createRecords = (storage, { onDrained }) => {
  const generations = createGenerations(storage);
  const onShelf = (task) => async () => task(await generations.open());
  const queue = createWriteQueue({ run: (task) => onShelf(task)(), onDrained });
  const write = (lane, task, supersedes) => queue.add({ lane, task, supersedes });
  // A summary only speeds up launch, so failing to save one is nothing to report or retry.
  const refresh = (lane, summary) => write(lane, (shelf) => summary.save(shelf).catch(() => {}));

  /** `isWhole` is false if a part could not be read; `isCurrent`, also if a write is still waiting. */
  const read = () =>
    queue.exclusively(async () => {
      const parts = {};
      let isWhole = true;
      for (const [name, [readPart, fallback]] of Object.entries(LAUNCH_PARTS)) {
        const attempt = onShelf(readPart);
        try {
          parts[name] = await attempt().catch(attempt);
        } catch {
          parts[name] = fallback;
          isWhole = false;
        }
      }
      return { parts, isWhole, isCurrent: isWhole && queue.waitingTasks().length === 0 };
    });

  const replaceWith = async (everything) => {
    await generations.replace(async (shelf) => {
      for (const [name, records] of Object.entries(everything))
        await stored.PRIMARY[name].writeAll(shelf, records);
      await stored.progress.save(shelf);
      await stored.cardProgress.save(shelf);
    });
    queue.forgetWaiting();
  };

  return {
    flush: queue.flush,

    open: async () => {
      write('study', recoverSessions);
      if (!(await queue.flush())) await queue.flush();
      return read();
    },

    readTests: async () => {
      await queue.flush();
      return (await queue.exclusively(onShelf(stored.tests.readAll))).filter(isFinished);
    },

    saveSettings: (changes) =>
      write('settings', (shelf) =>
        stored.settings.update(shelf, (rows) => Object.entries({ ...Object.fromEntries(rows), ...changes })),
      ),

    /** A null `favourite` takes the star off. */
    saveFavourite: (id, favourite) =>
      write('favourites', (shelf) =>
        stored.favourites.update(shelf, (rows) => [
          ...rows.filter((row) => row.id !== id),
          ...(favourite ? [{ id, ...favourite }] : []),
        ]),
      ),

    logAnswer: (answer) => write('study', (shelf) => stored.answers.append(shelf, [answer])),

    amendLastAnswer: (changes) => write('study', (shelf) => stored.answers.amendLast(shelf, changes)),

    saveSession: (session) => {
      write('study', (shelf) => saveSession(shelf, session), session.id);
      if (!isOpen(session)) refresh('study', stored.progress);
    },

    logReview: (review) => write('cards', (shelf) => stored.reviews.append(shelf, [review])),

    summariseReviews: () => refresh('cards', stored.cardProgress),

    // Waiting writes are played onto a draft, so that a backup made on a full disk lacks nothing.
    readEverything: () =>
      queue.exclusively(async () => {
        const shelf = await createGenerations(draftOver(storage)).open();
        for (const task of queue.waitingTasks()) await task(shelf);
        const everything = {};
        for (const [name, { readAll }] of Object.entries(stored.PRIMARY))
          everything[name] = await readAll(shelf);
        return everything;
      }),

    restore: (everything) => queue.exclusively(() => replaceWith(everything)),

    reset: async () => {
      await queue.flush();
      await queue.exclusively(
        onShelf(async (shelf) => {
          const settings = await stored.settings.readAll(shelf);
          // A full disk has no room for a new generation, and deleting is the way to make some.
          await replaceWith({ settings }).catch(() =>
            shelf.removeAllBut('settings').then(queue.forgetWaiting),
          );
        }),
      );
    },
  };
};
