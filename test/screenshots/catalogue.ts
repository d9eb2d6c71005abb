import { account } from './tours/account';
import { householdTalk, installerTalk } from './tours/conversations';
import { figures, market } from './tours/figures';
import { newInstaller, village, visitor } from './tours/firstRun';
import { confirming, homes } from './tours/homes';
import { asking, finding } from './tours/household';
import { installer } from './tours/installer';
import { moderated, moderator } from './tours/moderation';
import { rarerForHousehold, rarerForInstaller } from './tours/rarer';
import { sharing } from './tours/sharing';
import { unansweredFind, unansweredHousehold, unansweredInstaller } from './tours/unanswered';
import { companyAgenda, householdVisits, installerVisits } from './tours/visits';

/** Every screen, sheet and dialog, for the screenshots and the accessibility test alike. */
export const TOURS = [
  visitor,
  village,
  finding,
  asking,
  account,
  newInstaller,
  installer,
  householdVisits,
  installerVisits,
  companyAgenda,
  homes,
  confirming,
  householdTalk,
  installerTalk,
  sharing,
  moderator,
  moderated,
  figures,
  market,
  unansweredFind,
];

/** These are drawn by parts that the other tours have, so the accessibility test leaves them out. */
export const PICTURED_TOURS = [
  ...TOURS,
  unansweredHousehold,
  unansweredInstaller,
  rarerForHousehold,
  rarerForInstaller,
];
