import { twoDigits } from '../domain/days';
import { groupBy, idsOf, sortBy } from '../domain/lists';
import { createItemSearch } from './itemSearch';

export const ROADS_PART = 'roads';

const byId = (entries) => new Map(entries.map((entry) => [entry.id, entry]));

const readSubject = (subject) => {
  const idOf = (ending) => `${twoDigits(subject.order)}-${ending}`;
  const topics = subject.topics.map((topic) => {
    const [subjectId, topicId] = [subject.id, topic.id];
    return {
      ...topic,
      subjectId,
      questions: topic.questions.map(([ending, correctIndex, difficulty, ...professions]) => ({
        id: idOf(ending),
        correctIndex,
        difficulty,
        professions,
        subjectId,
        topicId,
      })),
      cards: topic.cards.map(([ending, kind, changed]) => ({
        id: idOf(ending),
        kind,
        changed,
        subjectId,
        topicId,
      })),
    };
  });
  const examTopics = topics.filter(({ examEligible }) => examEligible);
  return { ...subject, topics, examTopics, questions: examTopics.flatMap(({ questions }) => questions) };
};

/**
 * The bundled content. Ids, topics and keys are at hand at once; text comes a part at a time, through `load`,
 * and the laws' names come with the first part. A subject's `questions` leave out its profession topics.
 */
export const createBank = ({ catalogue, loadLaws, parts }) => {
  const subjects = catalogue.subjects.map(readSubject);
  const topics = subjects.flatMap((subject) => subject.topics);
  const questions = topics.flatMap((topic) => topic.questions);
  const cards = topics.flatMap((topic) => topic.cards);
  const newestChanges = sortBy(
    cards.filter(({ changed }) => changed),
    ({ changed }) => -Date.parse(changed),
  );
  const decks = groupBy(cards, ({ kind }) => kind).set('changes', newestChanges);
  const [subjectWith, topicWith, questionWith] = [subjects, topics, questions].map(byId);

  // Read from the id, so that it also answers for a question that has been withdrawn.
  const subjectOf = (id) => subjects[Number(id.slice(0, 2)) - 1];
  const partOf = (id) => subjectOf(id)?.id ?? ROADS_PART;

  const loadedParts = new Map();
  let lawWith = null;
  const laws = () => [...lawWith.values()];

  const loadPart = async (name) => {
    if (loadedParts.has(name)) return;
    const [part, listed] = await Promise.all([parts[name](), loadLaws()]);
    lawWith ??= byId(listed.laws);
    // Parsed now, while the candidate is not waiting for a tap.
    part.readQuestions();
    loadedParts.set(name, part);
  };

  return {
    subjects,
    topics,
    questions,
    cards,
    examQuestions: subjects.flatMap((subject) => subject.questions),
    subject: (id) => subjectWith.get(id),
    topic: (id) => topicWith.get(id),
    has: (questionId) => questionWith.has(questionId),
    hasItem: (id) => questionWith.has(id) || [...idsOf(cards), ...catalogue.steps].includes(id),
    subjectOf,
    partOf,
    track: (profession) => questions.filter(({ professions }) => professions.includes(profession)),
    // The topics that are about the profession itself.
    trackTopics: (profession) =>
      topics.filter(
        (topic) =>
          topic.questions.length > 0 &&
          topic.questions.every(({ professions }) => professions.includes(profession)),
      ),
    subjectsWithCards: (kind) =>
      subjects.filter(({ id }) => decks.get(kind)?.some(({ subjectId }) => subjectId === id)),
    deck: ({ kind, subjectId, topicId }) =>
      (decks.get(kind) ?? []).filter(
        (card) => (!subjectId || card.subjectId === subjectId) && (!topicId || card.topicId === topicId),
      ),

    partNames: Object.keys(parts),
    load: (names) => Promise.all(names.map(loadPart)),
    isLoaded: (name) => loadedParts.has(name),
    itemsIn: (name) => [...loadedParts.get(name).readQuestions(), ...loadedParts.get(name).readOthers()],
    item: (id) => {
      const part = id && loadedParts.get(partOf(id));
      return (
        part &&
        (questionWith.has(id) ? part.readQuestions() : part.readOthers()).find((item) => item.id === id)
      );
    },
    laws,
    law: (id) => lawWith.get(id),
    cite: ({ law, article }) => law && `${lawWith.get(law).short} ${article}`,
    search: createItemSearch(laws),
    /** The official `wording` of an article that a loaded item cites, if the build has it, and its `alerts`. */
    provision: (itemId, { law, article }) => {
      const { articles, alerts } = loadedParts.get(partOf(itemId)).readLaw();
      const key = `${law}/${article}`;
      return { wording: articles[key], alerts: alerts[key] ?? {} };
    },
  };
};
