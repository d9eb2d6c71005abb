import { registerRootComponent } from 'expo';
import { App } from '@/app/app';
import { catchEarlyCrashes } from '@/lib/crashReports';

const start = (): void => registerRootComponent(App);

if (process.env.EXPO_OS === 'web') {
  // Under its developer tools, Chromium parses the whole bundle again for any error caught while that still runs.
  queueMicrotask(start);
} else {
  catchEarlyCrashes();
  start();
}
