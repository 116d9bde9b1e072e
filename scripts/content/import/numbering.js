const { ContentError } = require('../ContentError');

/**
 * A repealed article keeps its number, so a gap means that a head went unread and its text joined the article
 * before it. Additional and provisional articles are each a series of their own.
 */
const assertNoGaps = (articles) => {
  if (articles.length === 0) throw new ContentError('its text has no articles');

  const gaps = ['', 'Ek ', 'Geçici '].flatMap((series) => {
    const numbers = articles
      .flatMap(({ no }) => no.match(`^${series}(\\d+)$`)?.[1] ?? [])
      .map(Number)
      .sort((a, b) => a - b);
    return numbers.flatMap((number, index) => {
      const [from, to] = [(numbers[index - 1] ?? 0) + 1, number - 1];
      if (from > to) return [];
      return from === to ? `${series}${from}` : `${series}${from}-${to}`;
    });
  });
  if (gaps.length > 0) throw new ContentError(`its article numbers skip ${gaps.join(', ')}`);
};

module.exports = { assertNoGaps };
