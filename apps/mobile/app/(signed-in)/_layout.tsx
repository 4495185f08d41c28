export { SignedInStack as default } from '@/shell/layouts';

// A page that is opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
