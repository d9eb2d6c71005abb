export { deleteAccount, finishDeletions } from './deleteAccount';
export { deleteAccountPage } from './deleteAccountPage';
export { updateAccount } from './details';
export { exportMyData } from './exportMyData';
export { findAccounts } from './findAccounts';
export {
  addIdentifier,
  cancelIdentifierChange,
  changeIdentifier,
  confirmIdentifierChange,
  finishIdentifierChanges,
} from './identifierChange';
export { eraseClosedRequests, eraseOldReports } from './personalData/sweeps';
export { renewSession, signOutElsewhere } from './sessions';
export { requestCode, verifyCode } from './signIn';
export { stopChange } from './stopChange';
