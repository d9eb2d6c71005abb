import { firestore } from '@/functions/src/platform/firebase';
import { saveIndexUsage } from '../indexes/usage';
import { clearData } from './data';

afterAll(async () => {
  await saveIndexUsage();
  await clearData();
  await firestore.terminate();
});
