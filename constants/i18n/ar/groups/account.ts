export { accessibility } from '../accessibility';
export { account } from '../account';
export { appLock } from '../app-lock';
export { appUpdate } from '../app-update';
export { help } from '../help';
export { profile } from '../profile';
