const { TestEnvironment } = require('jest-environment-node');

/** Exposes `setProcessTimeZone`, because `process.env` inside a test is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
