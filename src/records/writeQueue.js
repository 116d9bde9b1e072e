const AFTER_PAINT_MS = 50;
const RETRY_MS = 3000;

/**
 * Runs writes in order, after the screen has had its turn. A write that fails stays queued and is tried again.
 * It holds back the later writes of its own lane only, so one unreadable collection does not stop the others.
 */
export const createWriteQueue = ({ run, onDrained }) => {
  let waiting = [];
  let turn = Promise.resolve();
  let timer = null;

  /** Runs `task` while nothing else touches storage. */
  const exclusively = (task) => {
    const done = turn.then(task);
    turn = done.catch(() => {});
    return done;
  };

  const schedule = (delay) => {
    timer ??= setTimeout(flush, delay);
  };

  const drain = async () => {
    const blocked = new Set();
    const next = () => waiting.find(({ lane }) => !blocked.has(lane));
    for (let write = next(); write; write = next()) {
      try {
        await run(write.task);
        waiting = waiting.filter((other) => other !== write);
      } catch {
        blocked.add(write.lane);
      }
    }
    clearTimeout(timer);
    timer = null;
    if (blocked.size > 0) schedule(RETRY_MS);
    onDrained(blocked.size === 0);
    return blocked.size === 0;
  };

  /** Writes now, and tells whether everything is saved. */
  const flush = () => exclusively(drain);

  /** A write with the same `supersedes` as the one just before it takes that one's place. */
  const add = (write) => {
    if (write.supersedes && waiting.at(-1)?.supersedes === write.supersedes) waiting.pop();
    waiting.push(write);
    schedule(AFTER_PAINT_MS);
  };

  const forgetWaiting = () => {
    waiting = [];
  };

  return { add, flush, exclusively, forgetWaiting, waitingTasks: () => waiting.map(({ task }) => task) };
};
