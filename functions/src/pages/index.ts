export { privacyPage } from './privacyPage';
