import { groupBy, idsOf, sortBy } from '../domain/lists';
import { createItemSearch } from './itemSearch';

export const ROADS_PART = 'roads';

const byId = (entries) => new Map(entries.map((entry) => [entry.id, entry]));

const keyOf = ({ law, article }) => `${law}/${article}`;

const readSubject = (subject) => {
  const topics = subject.topics.map((topic) => {
    const place = { subjectId: subject.id, topicId: topic.id };
    return {
      ...topic,
      subjectId: subject.id,
      questions: topic.questions.map(([id, correctIndex, difficulty, ...professions]) => ({
        id,
        correctIndex,
        difficulty,
        professions,
        ...place,
      })),
      cards: topic.cards.map(([id, kind, changed]) => ({ id, kind, changed, ...place })),
    };
  });
  const examTopics = topics.filter(({ examEligible }) => examEligible);
  return { ...subject, topics, examTopics, questions: examTopics.flatMap(({ questions }) => questions) };
};

/**
 * The bundled content. Ids, topics and keys are at hand at once; text comes a part at a time, through `load`.
 * A subject's `questions` leave out its profession topics.
 */
export const createBank = ({ catalogue, parts }) => {
  const subjects = catalogue.subjects.map(readSubject);
  const topics = subjects.flatMap((subject) => subject.topics);
  const questions = topics.flatMap((topic) => topic.questions);
  const cards = topics.flatMap((topic) => topic.cards);
  const newestChanges = sortBy(
    cards.filter(({ changed }) => changed),
    ({ changed }) => -Date.parse(changed),
  );
  const decks = groupBy(cards, ({ kind }) => kind).set('changes', newestChanges);
  const [subjectWith, topicWith, questionWith, lawWith] = [subjects, topics, questions, catalogue.laws].map(
    byId,
  );

  // Read from the id, so that it also answers for a question that has been withdrawn.
  const subjectOf = (id) => subjects[Number(id.slice(0, 2)) - 1];

  const loadedParts = new Map();
  const itemWith = new Map();
  const articles = {};
  const alerts = {};

  const loadPart = async (name) => {
    if (loadedParts.has(name)) return;
    const module = await parts[name]();
    const part = module.default ?? module;
    part.items.forEach((item) => itemWith.set(item.id, item));
    Object.assign(articles, part.articles);
    Object.assign(alerts, part.alerts);
    loadedParts.set(name, part.items);
  };

  return {
    subjects,
    topics,
    questions,
    cards,
    examQuestions: subjects.flatMap((subject) => subject.questions),
    laws: catalogue.laws,
    subject: (id) => subjectWith.get(id),
    topic: (id) => topicWith.get(id),
    law: (id) => lawWith.get(id),
    cite: ({ law, article }) => law && `${lawWith.get(law).short} ${article}`,
    has: (questionId) => questionWith.has(questionId),
    hasItem: (id) => questionWith.has(id) || [...idsOf(cards), ...catalogue.steps].includes(id),
    subjectOf,
    partOf: (id) => subjectOf(id)?.id ?? ROADS_PART,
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
    itemsIn: (name) => loadedParts.get(name),
    item: (id) => itemWith.get(id),
    search: createItemSearch(catalogue.laws),
    article: (citation) => articles[keyOf(citation)],
    alertsOn: (citation) => alerts[keyOf(citation)] ?? {},
  };
};
