import { smsGateway } from '@gateway/sms';
import { FUNCTIONS_REGION } from '@/constants/app';
import { SECRET_NAMES } from './settings';

/** The options of every function. The instance cap bounds what a flood of calls can cost. */
export const RUNTIME = {
  region: FUNCTIONS_REGION,
  maxInstances: 10,
  secrets: [...SECRET_NAMES, ...(smsGateway?.secretNames ?? [])],
};
