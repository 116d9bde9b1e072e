import { seededIds, seededRandom } from '../../dev/seededRandom';
import * as content from '../../src/bank/generated/content';
import { twoDigits } from '../../src/domain/days';
import { createMemoryStorage } from './memoryStorage';
import { createRecordingReminders } from './recordingReminders';

const createFakeClock = () => {
  const state = { time: Date.parse('2027-01-08T10:00+03:00'), zone: 'Europe/Istanbul', elapsed: 0 };
  return {
    now: () => state.time,
    monotonic: () => state.elapsed,
    zone: () => state.zone,
    advance: (ms) => Object.assign(state, { time: state.time + ms, elapsed: state.elapsed + ms }),
    set: (time, zone = state.zone) => Object.assign(state, { time: Date.parse(time), zone }),
  };
};

const createFakeLifecycle = () => {
  const listeners = new Set();
  let isInFront = true;
  return {
    isForeground: () => isInFront,
    claim: async () => {},
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (value) => {
      isInFront = value;
      [...listeners].forEach((listener) => listener());
    },
  };
};

const createFakeFiles = () => {
  const files = {
    saved: null,
    toPick: null,
    save: async (name, text) => {
      files.saved = { name, text };
    },
    pick: async () =>
      files.toPick === null
        ? null
        : { size: Buffer.byteLength(files.toPick), text: async () => files.toPick },
  };
  return files;
};

/** The bundled bank as a later release would have it, with some questions withdrawn. */
export const contentWithout = (ids) => ({
  ...content,
  catalogue: {
    ...content.catalogue,
    subjects: content.catalogue.subjects.map((subject) => ({
      ...subject,
      topics: subject.topics.map((topic) => ({
        ...topic,
        questions: topic.questions.filter(
          ([ending]) => !ids.includes(`${twoDigits(subject.order)}-${ending}`),
        ),
      })),
    })),
  },
});

export const createFakeServices = ({ seed = 1, ...overrides } = {}) => ({
  content,
  storage: createMemoryStorage(),
  clock: createFakeClock(),
  random: seededRandom(seed),
  newId: seededIds(seededRandom(seed + 1)),
  deviceLanguage: 'en',
  ads: null,
  files: createFakeFiles(),
  lifecycle: createFakeLifecycle(),
  reminders: createRecordingReminders(),
  sharing: { isClipboard: false, share: jest.fn(async () => {}) },
  ...overrides,
});
