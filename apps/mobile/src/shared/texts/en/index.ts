export { common } from './common';
export { startup } from './startup';
