const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** React Native's jest environment, plus Node's networking for setup.ts to install. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = { fetch, AbortController, WebSocket };
  }
};
