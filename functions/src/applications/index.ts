export { acceptApplication, applyToRequest, editApplication, withdrawApplication } from './calls';
