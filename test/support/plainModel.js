// The plainest account of a candidate's study. It shares no code with the app, and counts afresh every time.

export const emptyModel = (dailyGoal = 30) => ({
  dailyGoal,
  log: [],
  open: {},
  scores: [],
  favourites: [],
  cards: {},
});

export const recordStart = (model, mode, { questionIds, keys }) => {
  model.open[mode] = questionIds.map((id, index) => ({ id, mode, key: keys[index], choice: null }));
};

export const recordAnswer = (model, mode, index, choice, day) => {
  const entry = model.open[mode][index];
  if (entry.choice === choice || (mode !== 'exam' && entry.choice !== null)) return;
  Object.assign(entry, { choice, day });
  if (mode !== 'exam') model.log.push({ ...entry });
};

export const recordGuess = (model, mode, index) => {
  const entry = model.open[mode][index];
  entry.guessed = !entry.guessed;
  model.log.findLast((row) => row.id === entry.id && row.mode === mode).guessed = entry.guessed;
};

const isGiven = ({ choice }) => choice !== null;
const isRight = ({ choice, key }) => choice === key;

export const recordEnd = (model, mode, isFinished, bank) => {
  const entries = model.open[mode] ?? [];
  delete model.open[mode];
  if (mode !== 'exam') return;
  model.log.push(...entries.filter(isGiven));
  const live = entries.filter(({ id }) => bank.has(id));
  const [right, given] = [isRight, isGiven].map((holds) => live.filter(holds).length);
  if (isFinished) model.scores.push([right, given - right, live.length - given]);
};

export const modelFigures = (model, bank, today) => {
  const inExam = (model.open.exam ?? []).filter(isGiven);
  const answersById = {};
  model.log.forEach((answer) => (answersById[answer.id] ??= []).push(answer));
  const answersTo = ({ id }) => answersById[id] ?? [];

  const days = {};
  [...model.log, ...inExam].forEach(({ day }) => (days[day] = (days[day] ?? 0) + 1));
  const runTo = (day) => (days[day] ? 1 + runTo(day - 1) : 0);

  const standing = (questions) => {
    const answers = questions.flatMap(answersTo);
    return [
      new Set(answers.map(({ id }) => id)).size,
      answers.length > 0 ? answers.filter(isRight).length / answers.length : null,
    ];
  };
  const isOpenMistake = (question) => {
    const lastWrong = answersTo(question).findLastIndex((answer) => !isRight(answer));
    return (
      lastWrong >= 0 &&
      answersTo(question)
        .slice(lastWrong + 1)
        .filter(({ mode }) => mode === 'mistakes').length < 2
    );
  };
  const isShakyAtFirstSight = (question) => {
    const [first, second] = answersTo(question);
    return first && !second && (first.guessed || !isRight(first));
  };
  const isDifficult = (question) =>
    question.difficulty >= 4 || answersTo(question).filter((answer) => !isRight(answer)).length >= 2;
  const describeOpen = ([mode, entries]) => {
    const live = entries.filter(({ id }) => bank.has(id));
    return [
      mode,
      {
        answered: live.filter(isGiven).length,
        total: live.length,
        answers: entries.map(({ choice }) => choice),
      },
    ];
  };

  return {
    dailyGoal: model.dailyGoal,
    total: model.log.filter(({ id }) => bank.has(id)).length + inExam.length,
    days,
    streak: runTo(today) || runTo(today - 1),
    longestStreak: Math.max(0, ...Object.keys(days).map(Number).map(runTo)),
    subjects: bank.subjects.map(({ questions }) => standing(questions)),
    lawyerTrack: standing(bank.track('lawyer')),
    backTomorrow: bank.questions.filter(isShakyAtFirstSight).map(({ id }) => id),
    mistakes: bank.questions.filter(isOpenMistake).map(({ id }) => id),
    difficult: bank.subjects.map(({ questions }) => Math.min(30, questions.filter(isDifficult).length)),
    favourites: model.favourites.filter(bank.has).sort(),
    scores: model.scores,
    open: Object.fromEntries(Object.entries(model.open).map(describeOpen)),
    cards: model.cards,
  };
};
