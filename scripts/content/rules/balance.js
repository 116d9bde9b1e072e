const { OPTION_LETTERS } = require('../../../src/constants/exam');
const { percent, sharesOf } = require('../shares');

const BANK = { from: 100, leastLetter: 0.16, mostLetter: 0.24, mostLongest: 0.22, leastCases: 0.7 };
const SUBJECT = { from: 20, leastLetter: 0.08, mostLetter: 0.34, mostLongest: 0.34, leastCases: 0 };

const imbalancesIn = (questions, name, limits) => {
  if (questions.length < limits.from) return [];
  const { letters, longestKey, cases } = sharesOf(questions);
  const allowed = `${percent(limits.leastLetter)} to ${percent(limits.mostLetter)}`;
  return [
    ...letters.map(
      (share, index) =>
        (share < limits.leastLetter || share > limits.mostLetter) &&
        `${OPTION_LETTERS[index]} is the key in ${percent(share)}, not ${allowed}`,
    ),
    longestKey > limits.mostLongest &&
      `the key is the longest option in ${percent(longestKey)}, over ${percent(limits.mostLongest)}`,
    cases < limits.leastCases && `${percent(cases)} are cases, under ${percent(limits.leastCases)}`,
  ]
    .filter(Boolean)
    .map((cause) => `${questions[0].where()}: in ${name}, ${cause}`);
};

const bankIsBalanced = ({ questions, subjects, isWhole }) => {
  if (!isWhole || questions.length < BANK.from) return [];
  const inSubject = (id) => questions.filter(({ subjectId }) => subjectId === id);
  return [
    ...imbalancesIn(questions, 'the whole bank', BANK),
    ...subjects.flatMap(({ id }) => imbalancesIn(inSubject(id), id, SUBJECT)),
  ];
};

module.exports = [bankIsBalanced];
