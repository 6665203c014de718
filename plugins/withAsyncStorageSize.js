const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

/**
 * Raises Android's AsyncStorage limit from 6 MB, which the catalog alone exceeds.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter((item) => item.key !== SIZE_PROPERTY.key),
      SIZE_PROPERTY,
    ],
  }));
