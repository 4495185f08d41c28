export { MainTabs as default } from '@/shell/layouts';
