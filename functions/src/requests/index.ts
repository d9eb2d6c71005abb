export { addToRequest, correctAddress } from './amendRequest';
export { cancelRequest, completeRequest } from './closeRequest';
export { editRequest } from './editRequest';
export { postRequest } from './postRequest';
export { lookAtRequest } from './looks';
export { listJobs, readJobStatus } from './readJobs';
export { suggestInstallers } from './suggestInstallers';
