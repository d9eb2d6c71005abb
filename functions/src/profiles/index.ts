export { clearEndedInactivity } from './clearEndedInactivity';

export { saveProfile } from './saveProfile';
export { sendAuthorisation } from './sendAuthorisation';
