export { deleteAccount, finishDeletions } from './deleteAccount';
export { deleteAccountPage } from './deleteAccountPage';
export { addIdentifier, updateAccount } from './details';
export { exportMyData } from './exportMyData';
export { eraseClosedRequests, eraseOldReports } from './personalData/sweeps';
export { requestCode, verifyCode } from './signIn';
