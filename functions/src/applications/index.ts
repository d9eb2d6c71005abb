export { answerRequest } from './answerRequest';
export { acceptApplication, applyToRequest, editApplication, withdrawApplication } from './calls';
// Named by `SHORT_LINK_PAGE`.
export { shortLinkPage as a } from './shortLinkPage';
export { recordPayment } from './recordPayment';
