import * as theme from '../../src/styles/theme';
import { openHome, startExam, tap, wait } from '../support/screens';

// Every piece of text asks for its style's limit as it renders, so the calls name exactly what rendered.
const textsRenderedBy = async (action) => {
  const spy = jest.spyOn(theme, 'systemScaleLimit');
  await action();
  const variants = spy.mock.calls.flat();
  spy.mockRestore();
  return variants;
};

beforeEach(async () => {
  await openHome();
  await startExam();
  await wait(2000);
});

test('a clock tick, even one that saves, renders the clock alone', async () => {
  for (let second = 0; second < 6; second += 1) {
    expect(await textsRenderedBy(() => wait(1000))).toEqual(['clock', 'barCaption']);
  }
});

test('changing an exam answer renders the two options first, and neither the case nor a covered screen', async () => {
  await tap('option-A');
  const [option, legend] = [['barLabel', 'body'], Array(3).fill('barCaption')];
  expect(await textsRenderedBy(() => tap('option-B'))).toEqual([option, option, legend].flat());
});
