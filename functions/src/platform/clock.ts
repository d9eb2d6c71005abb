import { object } from 'yup';
import { publicCall } from './calls';

export const readClock = publicCall({ name: 'readClock', schema: object() }, async () => ({
  now: Date.now(),
}));
