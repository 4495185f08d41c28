export { push } from './service';
export type { PushMessage, PushPath, PushPermission } from './types';
