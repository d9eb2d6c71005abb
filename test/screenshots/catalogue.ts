import { account } from './tours/account';
import { newInstaller, village, visitor } from './tours/firstRun';
import { asking, finding } from './tours/household';
import { installer } from './tours/installer';
import { moderated, moderator } from './tours/moderation';
import { householdSignal, installerSignal } from './tours/weakSignal';

/** Every screen, sheet and dialog, for the screenshots and the accessibility test alike. */
export const TOURS = [
  visitor,
  village,
  finding,
  asking,
  account,
  newInstaller,
  installer,
  moderator,
  moderated,
  householdSignal,
  installerSignal,
];
