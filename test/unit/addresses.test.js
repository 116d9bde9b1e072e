import * as fc from 'fast-check';
import { addressOf, stateOf } from '../../src/navigation/addresses';
import { bank } from '../support/study';

const APP = {
  bank,
  tabs: ['Home', 'Subjects'],
  screens: ['Tabs', 'Subject', 'Topic', 'Deck', 'Review', 'Search', 'Report'],
};
const reopened = (address, app = APP) => addressOf(stateOf(address, app));

test.each([
  '/',
  '/?at=Subjects',
  '/?at=Subjects/Subject,civil/Topic,civil.wills',
  '/?at=Home/Deck,quick,,,05-q01',
  '/?at=Home/Review,abc,wrong,0',
  '/?at=Home/Report,judge-01',
])('%s opens as itself', (address) => expect(reopened(address)).toBe(address));

test.each([
  ['/?at=Subjects/Subject,civil/Topic,gone/Search', '/?at=Subjects/Subject,civil'],
  ['/?at=Nowhere/constructor', '/'],
  ['/?at=Home/Subject', '/'],
  ['/?at=Home/Review,abc,toString', '/'],
  ['/?at=Home/Subject,%E0%A4%A', '/'],
  ['/?at=Subjects%2FSubject%2Ccivil', '/?at=Subjects/Subject,civil'],
  ['/?from=chat&at=Subjects&x=1', '/?at=Subjects'],
])('%s opens as far as it makes sense', (address, reached) => expect(reopened(address)).toBe(reached));

test('a first launch opens onboarding at any address, and the privacy page over it', () => {
  const namesAt = (address) =>
    stateOf(address, { ...APP, screens: ['Onboarding', 'Privacy'] }).routes.map(({ name }) => name);
  expect(namesAt('/?at=Subjects/Subject,civil')).toEqual(['Onboarding']);
  expect(namesAt('/?at=Home/Privacy')).toEqual(['Onboarding', 'Privacy']);
});

test('any typed search comes back as it was typed', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ minLength: 1 }), fc.string({ minLength: 1, unit: 'grapheme' })),
      (query) => {
        const { pathname, search } = new URL(
          addressOf({ routes: [{ name: 'Tabs' }, { name: 'Search', params: { query } }] }),
          'file:///',
        );
        expect(stateOf(pathname + search, APP).routes[1].params).toEqual({ query });
      },
    ),
    { seed: 84 },
  );
});
