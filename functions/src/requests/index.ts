export { cancelRequest, completeRequest } from './closeRequest';
export { editRequest } from './editRequest';
export { postRequest } from './postRequest';
export { eraseClosedRequests, expireRequests, remindToComplete } from './schedules';
