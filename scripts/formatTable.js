/** Lines up rows for a terminal: the first column to the left, the others to the right. */
const formatTable = (rows) => {
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => String(row[column]).length)));
  const pad = (cell, column) => String(cell)[column === 0 ? 'padEnd' : 'padStart'](widths[column]);
  return rows.map((row) => row.map(pad).join('  ')).join('\n');
};

module.exports = { formatTable };
