const { expo } = require('../../app.json');
const withStorageLimit = require('../../plugins/withStorageLimit');

test('the Android build sets the storage limit once, and keeps the other properties', async () => {
  const [, options] = expo.plugins.find(([name]) => name === './plugins/withStorageLimit');
  const property = (key, value) => ({ type: 'property', key, value });
  const { mods } = withStorageLimit({}, options);
  const { modResults } = await mods.android.gradleProperties({
    modRequest: {},
    modResults: [property('AsyncStorage_db_size_in_MB', '6'), property('hermesEnabled', 'true')],
  });
  expect(modResults).toEqual([
    property('hermesEnabled', 'true'),
    property('AsyncStorage_db_size_in_MB', '64'),
  ]);
});
