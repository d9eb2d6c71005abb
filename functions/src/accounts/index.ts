export { deleteAccount, finishDeletions } from './deleteAccount';
export { addIdentifier, updateAccount } from './details';
export { exportMyData } from './exportMyData';
export { requestCode, verifyCode } from './signIn';
