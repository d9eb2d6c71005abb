export { cancelRequest, completeRequest } from './closeRequest';
export { editRequest } from './editRequest';
export { postRequest } from './postRequest';
export { lookAtRequest } from './looks';
export { suggestInstallers } from './suggestInstallers';
