export { push } from './service';
export type { PushMessage, PushPermission } from './types';
