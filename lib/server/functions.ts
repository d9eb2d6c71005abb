import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/constants/app';
import { deployedFunctionsUrl } from '@/utils/callPath';
import { settings } from '../settings';
import { app } from './firebase';

const { firebase, emulators } = settings;

/** A function answers at `${functionsUrl}/<its name>`. */
export const functionsUrl = emulators.functions
  ? `http://${emulators.functions}/${firebase.projectId}/${FUNCTIONS_REGION}`
  : deployedFunctionsUrl(firebase.projectId);

export const functions = getFunctions(app, functionsUrl);
