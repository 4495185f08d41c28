export { useBrowserGuard } from './browser-guard';
export { goBack } from './go-back';
export { usePageTitle } from './page-title';
