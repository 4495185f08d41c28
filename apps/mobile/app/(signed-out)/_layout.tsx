export { SignedOutStack as default } from '@/shell/layouts';

export const unstable_settings = { anchor: 'welcome' };
