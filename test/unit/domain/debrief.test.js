import { changedAnswers, costliestTopics, secondsOn, slowestSubjects } from '../../../src/domain/debrief';
import { bank } from '../../support/study';

const result = {
  questionIds: ['01-001', '01-002', '01-003', '05-001', '05-002', '05-003', '06-001'],
  keys: [0, 0, 0, 0, 0, 0, 0],
  firstChoices: [0, 1, 0, 0, 2, null, null],
  answers: [0, 0, 1, null, 3, null, null],
  seconds: [10, 20, 60, 100, 200, 0, 0],
};

test('a changed answer gains, loses or makes no difference, and clearing a right one loses', () => {
  expect(changedAnswers(result)).toEqual({ gained: 1, lost: 2, neither: 1 });
});

test('time is split by outcome, and a subject’s pace leaves out questions that were never opened', () => {
  expect(['correct', 'wrong', 'blank'].map((outcome) => secondsOn(result, outcome))).toEqual([30, 260, 100]);
  expect(slowestSubjects(result, bank.subjectOf)).toMatchObject([
    { subject: { id: 'civil' }, secondsEach: 150 },
    { subject: { id: 'constitutional' }, secondsEach: 30 },
  ]);
});

test('the three topics that lost most are named, ties going by the general ranking', () => {
  const ranked = (id, ...ids) => ({ topic: { id, questions: ids.map((own) => ({ id: own })) } });
  const gains = [
    ranked('clean', '01-001'),
    ranked('a', '01-003'),
    ranked('b', '06-001'),
    ranked('c', '05-003'),
    ranked('worst', '05-001', '05-002'),
  ];
  expect(costliestTopics(result, gains).map(({ topic, lost }) => [topic.id, lost])).toEqual([
    ['worst', 2],
    ['a', 1],
    ['b', 1],
  ]);
});
