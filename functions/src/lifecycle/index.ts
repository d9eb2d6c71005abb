export { expireRequests, remindOfVisits, remindToComplete } from './clock';
