import { firestore } from '@/functions/src/platform/firebase';
import { clearData } from './data';

afterAll(async () => {
  await clearData();
  await firestore.terminate();
});
