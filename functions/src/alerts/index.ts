export { deliverAlert, retryAlerts } from './deliver';
export { openAlert } from './openAlert';
export { registerDevice } from './registerDevice';
export { stopEmailAlerts } from './stopEmailAlerts';
