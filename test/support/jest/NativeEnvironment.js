const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** React Native's Jest environment, plus what Firebase needs to reach the emulators from Node. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  customExportConditions = ["require", "react-native", "node"];

  async setup() {
    await super.setup();
    // Expo's set-up replaces `fetch` with a client of a mocked native module.
    this.global.nodeFetch = fetch;
  }
};
