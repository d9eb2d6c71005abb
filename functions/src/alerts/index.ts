export { openAlert } from './openAlert';
export { registerDevice } from './registerDevice';
export { stopEmailAlerts } from './stopEmailAlerts';
export { deliverAlert, releaseHeldAlerts, retryAlerts } from './triggers';
