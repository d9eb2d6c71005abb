import { getAuth } from 'firebase-admin/auth';
import { app } from './firebase';

export const auth = getAuth(app);
