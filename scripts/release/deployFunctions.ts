import { chunk, difference } from 'es-toolkit';
import { FUNCTIONS_REGION } from '@/constants/app';
import type { BuiltFunction } from '../listFunctions';
import type { FirebaseCli } from './firebaseCli';

/** Each function takes a CPU as it starts, and a new project may have only 20. The CLI would start 40. */
const BATCH_SIZE = 8;
const COLD_START_MS = 60_000;

type Deployed = { id: string; region: string; codebase?: string; labels?: Record<string, string> };

function deletionOf(names: string[]): string[] {
  return ['functions:delete', ...names, '--region', FUNCTIONS_REGION, '--force'];
}

/** Not an extension's, another codebase's or one made by hand. */
function isOurs({ region, codebase, labels }: Deployed): boolean {
  const isFromCli = labels?.['deployment-tool']?.startsWith('cli-firebase') ?? false;
  return isFromCli && codebase === 'default' && region === FUNCTIONS_REGION;
}

export function deployFunctions(firebase: FirebaseCli, functions: BuiltFunction[]): void {
  const names = functions.map(({ name }) => name);
  // `--force` agrees to retried triggers, and to clearing out old container images.
  for (const batch of chunk(names, BATCH_SIZE))
    firebase.run(['deploy', '--only', batch.map((name) => `functions:${name}`).join(), '--force']);
}

export function removeOldFunctions(firebase: FirebaseCli, functions: BuiltFunction[]): void {
  const { result } = JSON.parse(firebase.read(['functions:list', '--json'])) as { result: Deployed[] };
  const obsolete = difference(
    result.filter(isOurs).map(({ id }) => id),
    functions.map(({ name }) => name),
  );
  if (obsolete.length > 0) firebase.run(deletionOf(obsolete));
}

async function answerAt(address: string): Promise<Response | null> {
  const response = await fetch(address, { signal: AbortSignal.timeout(COLD_START_MS) }).catch(() => null);
  await response?.body?.cancel();
  return response;
}

/** Throws, naming the repair, unless anyone can reach each call and page. None of ours answers a bare GET with 403. */
export async function probeFunctions(
  functionsUrl: string,
  functions: BuiltFunction[],
  projectId: string,
): Promise<void> {
  const closed: string[] = [];
  const faults: string[] = [];
  for (const { name } of functions.filter(({ trigger }) => trigger === 'http')) {
    const address = `${functionsUrl}/${name}`;
    const { status, headers } = (await answerAt(address)) ?? {};
    if (!status) faults.push(`- ${address} does not answer. Check this computer's connection.`);
    else if (status >= 500) faults.push(`- ${address} answers ${status}. Read its logs.`);
    else if (status === 403) closed.push(name);
    // Our own "not found" pages carry this header.
    else if (status === 404 && !headers?.has('content-security-policy'))
      faults.push(`- ${address} answers 404: no function is there.`);
  }
  if (closed.length > 0) {
    faults.push(`${closed.map((name) => `- ${functionsUrl}/${name} answers 403`).join('\n')}
Firebase makes a function public only as it creates it, so one whose first deployment failed stays closed. To repair it:
  npx firebase ${deletionOf(closed).join(' ')} --project ${projectId}
  npm run deploy`);
  }
  if (faults.length > 0) throw new Error(`Everything is deployed, but:\n${faults.join('\n')}`);
}
