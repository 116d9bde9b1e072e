const fs = require('node:fs');
const path = require('node:path');

const DIST = path.join(__dirname, '..', '..', 'dist');

const sourcesOf = (folder) =>
  fs
    .readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(folder, name), 'utf8')).sources);

test.each([
  ['web', 'web'],
  ['android', 'native'],
  ['ios', 'native'],
])('the %s bundle holds the app, and nothing from dev/, test/ or scripts/', (platform, build) => {
  const sources = sourcesOf(path.join(DIST, build, '_expo', 'static', 'js', platform));
  expect(sources).toEqual(expect.arrayContaining(['/App.js', '/src/screens/ResultScreen.js']));
  expect(sources.filter((source) => /^\/(dev|test|scripts)\//.test(source))).toEqual([]);
});
