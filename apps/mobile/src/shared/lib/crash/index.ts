export { CrashScreen } from './CrashScreen';
export { startCrashReports } from './reports';
