import { useEffect, useMemo } from 'react';
import { DECKS, LANGUAGES, PRACTICE_SIZES } from '../constants/study';
import { useApp } from '../contexts/AppContext';
import { searchable } from '../domain/search';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';
import { useDates } from './useDates';
import { useScreenStore } from './useScreenStore';

// A candidate may think of a name in either language, whichever the interface is in.
const inBothLanguages = (wordsIn) =>
  searchable(...LANGUAGES.flatMap((language) => wordsIn(commonStrings[language], language)));

const catalogueTargets = (bank) => {
  const ofSubject = ({ id, name, aliases }, match, wordsIn) => ({
    match: { subjectId: id, ...match },
    text: inBothLanguages((t, language) => [name[language], ...aliases, ...wordsIn(t, language)]),
  });
  return {
    subjects: bank.subjects.map((subject) => ({
      match: subject,
      text: inBothLanguages((_, language) => [subject.name[language], ...subject.aliases]),
    })),
    topics: bank.topics.map((topic) => ({ match: topic, text: searchable(topic.name) })),
    tests: bank.subjects.flatMap((subject) =>
      PRACTICE_SIZES.map((size) =>
        ofSubject(subject, { size }, (t, language) => [
          t.modes.practice,
          practiceStrings[language].test(size),
        ]),
      ),
    ),
    decks: DECKS.flatMap((kind) =>
      bank.subjectsWithCards(kind).map((subject) => ofSubject(subject, { kind }, (t) => [t.decks[kind]])),
    ),
  };
};

const historyTargets = (bank, dates, exams, tests) => {
  // Thousands of tests share a few dozen names.
  const names = new Map();
  const nameOf = ({ mode, subjectId, topicId, profession }) => {
    const key = [mode, subjectId, topicId, profession].join();
    const wordsIn = (t, language) => [
      t.modes[mode],
      bank.subject(subjectId)?.name[language],
      bank.topic(topicId)?.name,
      t.professions[profession],
    ];
    if (!names.has(key)) names.set(key, inBothLanguages(wordsIn));
    return names.get(key);
  };
  const examNames = inBothLanguages((t) => [t.modes.exam, t.tabs.Exams]);
  return {
    exams: exams
      .map((match, index) => ({
        match: { ...match, number: index + 1 },
        text: examNames + searchable(index + 1, dates.ofTime(match.finishedAt)),
      }))
      .reverse(),
    pastTests: tests.map((match) => ({ match, text: nameOf(match) })).reverse(),
  };
};

/** All that Search finds by name, in groups of `{ match, text }`. */
export const useSearchTargets = () => {
  const { bank, progress } = useApp();
  const dates = useDates();
  const exams = useScreenStore(progress, (state) => state.exams);
  const tests = useScreenStore(progress, (state) => state.tests);

  useEffect(() => {
    const timer = setTimeout(progress.getState().loadTests);
    return () => clearTimeout(timer);
  }, [progress]);

  const catalogue = useMemo(() => catalogueTargets(bank), [bank]);
  const history = useMemo(() => historyTargets(bank, dates, exams, tests), [bank, dates, exams, tests]);
  return { ...catalogue, ...history };
};
