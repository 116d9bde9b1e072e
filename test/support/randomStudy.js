import { emptyModel, recordAnswer, recordEnd, recordGuess, recordStart } from './plainModel';

const MODES = [
  'practice',
  'practice',
  'exam',
  'exam',
  'mistakes',
  'mistakes',
  'favourites',
  'difficult',
  'daily',
  'plan',
];
// Few and small, so that the same questions come round again.
const SUBJECTS = ['tax', 'advocacy'];

const openMode = ({ model, oneOf }) => oneOf(Object.keys(model.open));

// Each step does one thing to both the app and the model. A kill leaves it either done or not done.

export const start = (study, mode = study.oneOf(MODES.filter((name) => !study.model.open[name]))) => {
  const session =
    mode && study.app.sessions.getState().start(mode, { subjectId: study.oneOf(SUBJECTS), size: 10 });
  if (!session) return;
  recordEnd(study.model, mode, false, study.app.bank);
  recordStart(study.model, mode, session);
};

export const answer = (study, mode = openMode(study)) => {
  if (!mode) return;
  const entries = study.model.open[mode];
  const index = study.oneOf([...entries.keys()].filter((place) => study.app.bank.has(entries[place].id)));
  const choice = study.oneOf([entries[index].key, entries[index].key, entries[index].key, 0, 3, null]);
  study.app.sessions.getState().goTo(mode, index);
  study.app.sessions.getState().answer(mode, choice);
  recordAnswer(study.model, mode, index, choice, study.today);
};

export const ownUpToGuess = ({ app, model }) => {
  const { open, lastAnswer, goTo, toggleMark } = app.sessions.getState();
  const { mode } = Object.values(open).find(({ id }) => id === lastAnswer?.sessionId) ?? {};
  // Only a first attempt's mark shows in the figures, so only there can a kill's outcome be told.
  if (!mode || lastAnswer.before.questions[open[mode].questionIds[lastAnswer.index]]) return;
  if (open[mode].answers[lastAnswer.index] !== open[mode].keys[lastAnswer.index]) return;
  goTo(mode, lastAnswer.index);
  toggleMark(mode, 'guessed');
  recordGuess(model, mode, lastAnswer.index);
};

const end = (study) => {
  const [mode, how] = [openMode(study), study.oneOf(['finish', 'finish', 'discard'])];
  if (!mode) return;
  study.app.sessions.getState()[how](mode);
  recordEnd(study.model, mode, how === 'finish', study.app.bank);
};

const star = ({ app, model, oneOf }) => {
  const { id } = oneOf(app.bank.subject(SUBJECTS[0]).questions);
  app.progress.getState().toggleFavourite(id);
  model.favourites = model.favourites.includes(id)
    ? model.favourites.filter((other) => other !== id)
    : [...model.favourites, id];
};

const reviewCard = ({ app, model, oneOf }) => {
  const { id } = oneOf(app.bank.deck({ kind: 'deadline' }).slice(0, 8));
  model.cards[id] = oneOf([true, false]);
  app.progress.getState().reviewCard(id, model.cards[id]);
  if (oneOf([true, false])) app.progress.getState().closeDeck();
};

const changeGoal = ({ app, model, oneOf }) => {
  model.dailyGoal = oneOf([10, 50, 200]);
  app.settings.getState().change({ dailyGoal: model.dailyGoal });
};

export const reset = (study) => {
  study.model = emptyModel(study.model.dailyGoal);
  return study.app.data.reset();
};

export const backUp = async (study) => {
  await study.app.data.backUp();
  study.services.files.toPick = study.services.files.saved.text;
  study.backedUp = structuredClone(study.model);
};

export const restore = async (study) => {
  if (!study.backedUp) return;
  study.model = structuredClone(study.backedUp);
  await study.app.data.restore(await study.app.data.pickBackup());
};

export const EVERYDAY_STEPS = [
  ...Array(8).fill(answer),
  start,
  start,
  start,
  end,
  end,
  end,
  ownUpToGuess,
  ownUpToGuess,
  star,
  reviewCard,
  changeGoal,
];
