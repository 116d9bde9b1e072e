const { citationKey, citationsOf, problemIn } = require('../items');

const MEDIATION_ARTICLES = ['6325/18/A', '6325/18/B', '7036/3', '6102/5/A'];
const MEDIATION = /ara ?bulucu/i;

const teachingOf = ({ fields }) =>
  [fields.explanation, ...fields.options.flatMap(({ text, why }) => [text, why])].join('\n');

const lawsThatTeachAreCited = ({ questions, laws }) =>
  questions.flatMap((item) => {
    const named = [...teachingOf(item).matchAll(/(\d+) sayılı/g)].map(([, id]) => id);
    const uncited = named.find((id) => laws.has(id) && !citationsOf(item).some(({ law }) => law === id));
    return uncited ? problemIn(item, ['basis'], `law ${uncited} is relied on, but not cited`) : [];
  });

// Many cases say that mediation has failed, only to keep it from supporting a second option.
const mediationIsCitedOnlyWhereItMatters = ({ questions }) =>
  questions.flatMap((item) => {
    const index = item.fields.basis.findIndex((entry) => MEDIATION_ARTICLES.includes(citationKey(entry)));
    return index > 0 && MEDIATION.test(item.fields.basis[index].text) && !MEDIATION.test(teachingOf(item))
      ? problemIn(item, ['basis', index], 'mediation is cited, but no option or explanation turns on it')
      : [];
  });

module.exports = [lawsThatTeachAreCited, mediationIsCitedOnlyWhereItMatters];
