import { version } from '../package.json';

export const APP_VERSION = version;

export const REQUEST_TIMEOUT_MS = 15_000;
