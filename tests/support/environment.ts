import { StackProcess } from '../../dev/backend/stack-process';

const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

// Jest loads this module once per worker, so a worker's test files take turns on one process.
const stackProcess = new StackProcess();

export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.stackProcess = stackProcess;
  }
}
