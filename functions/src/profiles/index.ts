export { clearEndedInactivity } from './clearEndedInactivity';

export { saveProfile } from './saveProfile';
