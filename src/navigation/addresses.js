import { PROFESSIONS } from '../constants/exam';
import { DECKS } from '../constants/study';
import { MODES } from '../domain/modes';
import { REVIEW_FILTERS } from '../domain/scoring';

/*
 * In a browser, the address holds the whole stack: the tab, then each screen with its parameters, as in
 * `/?at=Subjects/Subject,civil/Topic,civil.wills`. A query needs no rewriting by the host, and any entry of the
 * history can be opened again, also after a reload.
 */

const HOME = 'Home';

// A parameter that ends in "?" may be left out.
const PARAMETERS = {
  Question: ['mode', 'sessionId'],
  Subject: ['subjectId'],
  Topic: ['topicId'],
  Result: ['resultId'],
  Review: ['resultId', 'filter?', 'place?'],
  Lookup: ['questionId', 'dailyAnswer?'],
  Report: ['itemId'],
  Difficult: ['subjectId?'],
  Deck: ['kind', 'subjectId?', 'topicId?', 'cardId?'],
  DeadlineTable: ['subjectId?'],
  Search: ['query?'],
  Track: ['profession'],
  Road: ['profession'],
};

const NUMBERS = ['place', 'dailyAnswer'];

const checksFor = (bank) => ({
  mode: (mode) => Object.hasOwn(MODES, mode),
  filter: (filter) => Object.hasOwn(REVIEW_FILTERS, filter),
  kind: (kind) => DECKS.includes(kind),
  profession: (profession) => PROFESSIONS.includes(profession),
  place: (place) => /^\d+$/.test(place),
  dailyAnswer: (answer) => /^[0-4]$/.test(answer),
  subjectId: bank.subject,
  topicId: bank.topic,
  questionId: bank.has,
  itemId: bank.hasItem,
});

// Unlike encodeURIComponent and its twin, these throw on no text.
const encode = (value) => String(new URLSearchParams({ '': value })).slice(1);
const decode = (text) => new URLSearchParams(`=${text}`).get('');

const parametersOf = (screen) =>
  (PARAMETERS[screen] ?? []).map((name) => ({ name: name.replace('?', ''), isOptional: name.endsWith('?') }));

const segmentOf = ({ name, params = {}, state }) => {
  if (name === 'Tabs') return state ? state.routes[state.index ?? 0].name : HOME;
  const values = parametersOf(name).map((parameter) => params[parameter.name] ?? '');
  return [name, ...values.map(encode)].join().replace(/,+$/, '');
};

export const addressOf = ({ routes }) => {
  const [, ...above] = routes.filter(({ name }, index) => index === 0 || name !== 'Onboarding');
  const at = [routes[0].name === 'Tabs' ? segmentOf(routes[0]) : HOME, ...above.map(segmentOf)].join('/');
  return at === HOME ? '/' : `/?at=${at}`;
};

/** Null unless the segment names one of `screens` with sound parameters. */
const routeOf = (segment, screens, checks) => {
  const [name, ...values] = segment.split(',').map(decode);
  if (!screens.includes(name)) return null;
  const given = parametersOf(name).map((parameter, index) => ({ ...parameter, value: values[index] }));
  const isSound = (own) => (own.value ? (checks[own.name] ?? Boolean)(own.value) : own.isOptional);
  const entryOf = (own) => [own.name, NUMBERS.includes(own.name) ? Number(own.value) : own.value];
  return given.every(isSound)
    ? { name, params: Object.fromEntries(given.filter(({ value }) => value).map(entryOf)) }
    : null;
};

/** The stack that an address names, as far as it makes sense. The first of `screens` is the stack's root. */
export const stateOf = (address, { bank, tabs, screens: [root, ...screens] }) => {
  const at = /[?&]at=([^&]*)/.exec(address)?.[1] ?? '';
  // A form or a chat app may have encoded the whole value.
  const [tab, ...segments] = (at.includes('/') ? at : decode(at)).split('/');
  const routes = [...segments.map((segment) => routeOf(segment, screens, checksFor(bank))), null];
  const openTab = root === 'Tabs' && tabs.includes(tab) && { state: { routes: [{ name: tab }] } };
  return { routes: [{ name: root, ...openTab }, ...routes.slice(0, routes.indexOf(null))] };
};
