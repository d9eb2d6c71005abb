import * as functions from '@/functions/src';
import { listFunctions } from '@/scripts/listFunctions';
import { probeFunctions } from '@/scripts/release/deployFunctions';

test("every call and page that works passes a deployment's probe", async () => {
  const built = listFunctions(functions);
  expect(built).toContainEqual({ name: 'media-photo', trigger: 'http' });
  await expect(probeFunctions(process.env.FUNCTIONS_URL!, built, 'ours')).resolves.toBeUndefined();
});
