const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's 6 MB limit on Android: a restore needs room for the old records and the new at once. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter(({ key }) => key !== PROPERTY),
      { type: 'property', key: PROPERTY, value: String(megabytes) },
    ],
  }));
