const { OPTION_LETTERS } = require('../../src/constants/exam');
const { keyIndexOf } = require('./items');

const keyIsLongest = (item) => {
  const { options } = item.fields;
  const key = options[keyIndexOf(item)];
  return options.every((option) => option === key || option.text.length < key.text.length);
};

/** The patterns that a test-wise candidate could use instead of the law, and the share of cases. */
const sharesOf = (questions) => {
  const share = (holds) => questions.filter(holds).length / (questions.length || 1);
  return {
    letters: OPTION_LETTERS.map((_, index) => share((item) => keyIndexOf(item) === index)),
    longestKey: share(keyIsLongest),
    cases: share((item) => item.fields.form === 'case'),
  };
};

const percent = (share) => `${Math.round(share * 100)}%`;

module.exports = { sharesOf, percent };
