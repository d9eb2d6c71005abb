import { FUNCTIONS_REGION } from '@/constants/app';
import { SHARED_CALLS, SHARED_FUNCTION } from '@/constants/calls';

export function deployedFunctionsUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}

export function isSharedCall(name: string): name is (typeof SHARED_CALLS)[number] {
  return SHARED_CALLS.some((shared) => shared === name);
}

/** Where a call answers, under the functions' address: `postRequest`, or `calls/listJobs`. */
export function callPath(name: string): string {
  return isSharedCall(name) ? `${SHARED_FUNCTION}/${name}` : name;
}
