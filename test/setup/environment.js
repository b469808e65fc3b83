const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Adds `inZone`. A test's own `process.env` is a copy, which Date does not follow. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.inZone = (zone, check) => {
      const usualZone = process.env.TZ;
      process.env.TZ = zone;
      try {
        return check();
      } finally {
        process.env.TZ = usualZone;
      }
    };
  }
};
