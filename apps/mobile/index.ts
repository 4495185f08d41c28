import 'expo-router/entry';

import { checkAlertsInBackground } from '@/features/alerts';
import { startCrashReports } from '@/shared/lib/crash';

// Here and not in a layout, because the system starts a background task without drawing any route.
startCrashReports();
checkAlertsInBackground();
