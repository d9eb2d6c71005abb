export { deleteAccountPage } from '../accounts/deleteAccountPage';
export { privacyPage } from './privacyPage';
