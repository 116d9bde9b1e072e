const { createHash } = require('node:crypto');

const hash = (value) => createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);

module.exports = { hash };
