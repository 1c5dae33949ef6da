const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const HOST_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // A test sees a copy of process.env, where assigning TZ has no effect on Date.
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = HOST_TIME_ZONE;
    await super.teardown();
  }
};
