const { JSDOM, VirtualConsole } = require('jsdom');
const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Gives Firestore's React Native build the XMLHttpRequest that a phone's network module would. */
module.exports = class extends ReactNativeEnvironment {
  browser = new JSDOM('', { url: 'http://127.0.0.1', virtualConsole: new VirtualConsole() }).window;

  async setup() {
    await super.setup();
    this.global.XMLHttpRequest = this.browser.XMLHttpRequest;
  }

  async teardown() {
    this.browser.close();
    await super.teardown();
  }
};
