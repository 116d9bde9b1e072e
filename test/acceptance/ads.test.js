import { Text } from 'react-native';
import { createLocalAds } from '../../dev/localAds';
import { answer, answerMany, isShown, openHome, startPractice, tap, the } from '../support/screens';

const unreachable = () => Promise.reject(new Error('Network request failed'));
const OFFLINE_ADS = { showBanner: unreachable, loadRewarded: unreachable, showRewarded: unreachable };

const answerTheDaily = async (ads) => {
  await openHome({ ads });
  await tap('daily-question');
  await answer(true);
};

test('acceptance 12, offline', async () => {
  await openHome({ ads: OFFLINE_ADS });
  await startPractice();
  await answerMany(9, true);
  await answer(true);
  await tap('finish-session');
  expect(the('score')).toHaveTextContent('10');
  await tap('close-result');
  expect(isShown('ad-banner')).toBe(false);
});

test('a banner shows on a list, and never in an exam', async () => {
  await openHome({ ads: { showBanner: async (placement) => <Text>{placement}</Text> } });
  await tap('tile-exams');
  expect(the('ad-banner')).toHaveTextContent('exams');
  await tap('start-exam');
  expect(isShown('ad-banner')).toBe(false);
});

test('with no ad service the daily explanation is simply shown', async () => {
  await answerTheDaily(null);
  expect([isShown('explanation'), isShown('watch-ad')]).toEqual([true, false]);
});

test.each([
  ['is watched', createLocalAds(), { explanation: true, toast: false }],
  [
    'is closed early',
    { ...createLocalAds(), showRewarded: async () => false },
    { explanation: false, toast: false },
  ],
  ['fails', OFFLINE_ADS, { explanation: true, toast: true }],
])('a rewarded ad that %s', async (_, ads, expected) => {
  await answerTheDaily(ads);
  expect(isShown('explanation')).toBe(false);
  await tap('watch-ad');
  expect({ explanation: isShown('explanation'), toast: isShown('toast') }).toEqual(expected);
});
