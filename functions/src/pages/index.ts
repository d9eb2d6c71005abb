export { deleteAccountPage } from './deleteAccountPage';
export { privacyPage } from './privacyPage';
