// Every deployed function, each from its own file: the build makes a bundle of each. A new call belongs in `shared/`.
export { mediaFunctions as media } from '@gateway/media-keeper';
export { deleteAccount, finishDeletions } from './accounts/deleteAccount';
export { deleteAccountPage } from './accounts/deleteAccountPage';
export { updateAccount } from './accounts/details';
export { exportMyData } from './accounts/exportMyData';
export { addIdentifier, finishIdentifierChanges } from './accounts/identifierChange';
export { eraseClosedRequests, eraseOldReports } from './accounts/personalData/sweeps';
export { requestCode, verifyCode } from './accounts/signIn';
export { stopChange } from './accounts/stopChange';
export { openAlert } from './alerts/openAlert';
export { registerDevice } from './alerts/registerDevice';
export { stopEmailAlerts } from './alerts/stopEmailAlerts';
export { deliverAlert, releaseHeldAlerts, retryAlerts } from './alerts/triggers';
export {
  acceptApplication,
  applyToRequest,
  editApplication,
  withdrawApplication,
} from './applications/calls';
// Named by `SHORT_LINK_PAGE`.
export { shortLinkPage as a } from './applications/shortLinkPage';
export { remaskMessages } from './conversations/remaskMessages';
export { sendMessage } from './conversations/sendMessage';
export { copyToNewFavourite, refreshHouseholdCopies, refreshInstallerCopies } from './copies/triggers';
export { splitTile } from './directory/splitTile';
export { remindOfChecks } from './homes/remindOfChecks';
export { saveHome } from './homes/saveHome';
export { expireRequests, remindOfVisits, remindToComplete } from './lifecycle/clock';
export { blockPerson, unblockPerson } from './moderation/blockPerson';
export { inspectContent } from './moderation/inspectContent';
export { moderate } from './moderation/moderate';
export { countModeration, listSuspended } from './moderation/overview';
export { reportContent } from './moderation/reportContent';
export { privacyPage } from './pages/privacyPage';
export { clearEndedInactivity } from './profiles/clearEndedInactivity';
export { profilePage } from './profiles/page/profilePage';
export { saveProfile } from './profiles/saveProfile';
export { cancelRequest, completeRequest } from './requests/closeRequest';
export { editRequest } from './requests/editRequest';
export { postRequest } from './requests/postRequest';
export { suggestInstallers } from './requests/suggestInstallers';
export { createReview } from './reviews/createReview';
export { editReview } from './reviews/editReview';
export { replyToReview } from './reviews/replyToReview';
// Named by `SHARED_FUNCTION`.
export { routeCall as calls } from './shared/route';
export { changeVisit, reportCannotCome } from './visits/calls';
