import { registerRootComponent } from 'expo';
import { App } from '@/app/app';
import { startCrashReports } from '@/lib/crashReports';

startCrashReports();
registerRootComponent(App);
