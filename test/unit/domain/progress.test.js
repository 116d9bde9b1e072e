import { groupByLength } from '../../../src/domain/cards';
import { dayOfIso, isoOfDay, weekOf } from '../../../src/domain/days';
import { foldAnswers, NO_PROGRESS } from '../../../src/domain/progress';

const ANSWERS = {
  x: { isCorrect: false, mode: 'practice' },
  p: { isCorrect: true, mode: 'practice' },
  m: { isCorrect: true, mode: 'mistakes' },
};

const answersTo = (questionId, letters) =>
  [...letters].map((letter) => ({ questionId, answeredAt: 1, day: 1, ...ANSWERS[letter] }));

test.each([
  ['xmm', true, 1],
  ['xm', false, 1],
  ['xpp', false, 1],
  ['xmpm', true, 1],
  ['xmxm', false, 2],
  ['xmmx', false, 2],
])(
  'after %s (x wrong, p right in practice, m right in My Mistakes), resolved is %s',
  (letters, resolved, wrongCount) => {
    expect(foldAnswers(NO_PROGRESS, answersTo('q', letters)).mistakes.q).toMatchObject({
      resolved,
      wrongCount,
    });
  },
);

test('a week runs from Monday to Sunday', () => {
  const week = weekOf(dayOfIso('2027-01-10')).map(isoOfDay);
  expect([week[0], week[6]]).toEqual(['2027-01-04', '2027-01-10']);
});

test('deadlines are grouped by length, shortest first, and 30 days is not a month', () => {
  const periods = [
    '1-month',
    '15-day',
    '2-week',
    '30-day',
    '7-day',
    '1-week',
    '48-hour',
    '7-day',
    '1-year',
    '6-month',
  ];
  const cards = periods
    .map((period) => period.split('-'))
    .map(([amount, unit]) => ({ periods: [{ amount: Number(amount), unit }] }));
  expect(
    groupByLength(cards)
      .map(({ id, entries }) => `${id} ×${entries.length}`)
      .join(', '),
  ).toBe(
    '48-hour ×1, 7-day ×2, 1-week ×1, 2-week ×1, 15-day ×1, 30-day ×1, 1-month ×1, 6-month ×1, 1-year ×1',
  );
});
