export { clearEndedInactivity } from './clearEndedInactivity';
export { profilePage } from './page/profilePage';
export { saveProfile } from './saveProfile';
export { sendAuthorisation } from './sendAuthorisation';
