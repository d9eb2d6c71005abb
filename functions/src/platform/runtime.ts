import { smsGateway } from '@gateway/sms';
import { onInit } from 'firebase-functions/core';
import { FUNCTIONS_REGION } from '@/constants/app';
import { SECRET_NAMES, settings } from './settings';

// Settings do not exist yet while the CLI lists the functions, so they are checked as an instance starts.
onInit(settings);

/** The options of every function. The instance cap bounds what a flood of calls can cost. */
export const RUNTIME = {
  region: FUNCTIONS_REGION,
  maxInstances: 10,
  secrets: [...SECRET_NAMES, ...(smsGateway?.secretNames ?? [])],
};
