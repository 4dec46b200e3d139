const { WebSocket } = require('undici');
const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Hands Node's own network to the tests, whose globals the preset goes on to replace. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, AbortController, WebSocket };
  }
};
