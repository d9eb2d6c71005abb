// The calls that `SHARED_CALLS` names.
export { findAccounts } from '../accounts/findAccounts';
export {
  cancelIdentifierChange,
  changeIdentifier,
  confirmIdentifierChange,
} from '../accounts/identifierChange';
export { renewSession, signOutElsewhere } from '../accounts/sessions';
export { changeAgenda } from '../agenda/changeAgenda';
export { answerRequest } from '../applications/answerRequest';
export { recordPayment } from '../applications/recordPayment';
export { readConversation } from '../conversations/readConversation';
export { changeHome } from '../homes/changeHome';
export { readMarket } from '../market/readMarket';
export { listNoShows } from '../moderation/overview';
export { readClock } from '../platform/clock';
export { sendAuthorisation } from '../profiles/sendAuthorisation';
export { addToRequest, correctAddress } from '../requests/amendRequest';
export { lookAtRequest } from '../requests/looks';
export { listJobs, readJobStatus } from '../requests/readJobs';
