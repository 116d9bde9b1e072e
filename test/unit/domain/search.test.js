import { laws } from '../../../src/bank/generated/laws.json';
import { citationReader, cites } from '../../../src/domain/citations';
import { searchable, wordMatcher } from '../../../src/domain/search';

const readCitation = citationReader(laws);

test.each([
  ['HMK 345', '6100', '345'],
  ['hmk345', '6100', '345'],
  ['H.M.K. md.345', '6100', '345'],
  ["HMK'nın 345. maddesi", '6100', '345'],
  ['6100/345', '6100', '345'],
  ['6100 sayılı Kanun m. 345', '6100', '345'],
  ['6100 sayılı HMK 345/1', '6100', '345'],
  ['tck m. 53', '5237', '53'],
  ['TCK 53/1-a', '5237', '53'],
  ['IIK 68/a', '2004', '68/a'],
  ['cmk 308/a', '5271', '308/A'],
  ['iş kanunu 25/II', '4857', '25'],
  ['İş K. 25/a', '4857', '25'],
  ['isk 25', '4857', '25'],
  ['AvK 164', '1136', '164'],
  ['anayasa 13', '2709', '13'],
  ['medeni kanun 166', '4721', '166'],
  ['madde 81 tck', '5237', '81'],
  ['MK 166', '4721', '166'],
  ['iş k. ek madde 2', '4857', 'Ek 2'],
])('"%s" cites %s/%s, and no neighbour', (query, law, article) => {
  const citation = readCitation(query);
  expect(cites({ law, article }, citation)).toBe(true);
  expect(cites({ law, article: article.replace(/\d+/, '$&0') }, citation)).toBe(false);
  expect(cites({ law: '213', article }, citation)).toBe(false);
});

test.each(['haciz', '345', 'hmk istinaf', '3 ay'])('"%s" is not a citation', (query) => {
  expect(readCitation(query)).toBeNull();
});

test.each([
  ['HAKİM', 'Hâkimin reddi', true],
  ['iptal itiraz', 'İtirazın iptali', true],
  ['  sikayet ', 'Şikâyet', true],
  ['tanık', 'Tanığın dinlenmesi', true],
  ['zaman aşımı', 'Zamanaşımı süresi', true],
  ['haksızfiil', 'Haksız fiil', true],
  ['HAGB', 'Hükmün açıklanmasının geri bırakılması', true],
  ['istinaf süresi nedir?', 'İstinaf süresi', true],
  ['deneme 2', 'Deneme 21, Ocak 2027', false],
  ['iras', 'Miras', false],
  ['?!', 'Miras', false],
])('"%s" in "%s": %s', (query, text, expected) => {
  expect(wordMatcher(query)(searchable(text))).toBe(expected);
});
