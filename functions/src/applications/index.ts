export { acceptApplication } from './acceptApplication';
export { applyToRequest } from './applyToRequest';
export { editApplication } from './editApplication';
export { reportCannotCome } from './reportCannotCome';
export { withdrawApplication } from './withdrawApplication';
