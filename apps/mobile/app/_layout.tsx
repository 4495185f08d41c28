export { CrashScreen as ErrorBoundary } from '@/shared/lib/crash';
export { Root as default } from '@/shell/layouts';
