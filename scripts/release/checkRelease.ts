import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs, parseEnv } from 'node:util';
import type { SmsGateway } from '@/functions/src/gateways/SmsGateway';
import { readServerSettings, SECRET_NAMES } from '@/functions/src/platform/settings';
import { readAppSettings } from '@/lib/readAppSettings';
import type { Environment } from '@/types/settings';
import { deployedFunctionsUrl } from '@/utils/callPath';
import { ROOT, serverGateways } from '../gateways';
import { buildFunctions, exportApp } from './bundles';
import { refuseUnfitSettings } from './settings';

type Settings = [name: string, value: string][];

/** What the functions are deployed with. */
type Deployment = { projectId: string; plain: Settings; secrets: Settings };

/** The file given as `--settings`, or `.env`, over the process's own environment. */
export function releaseEnvironment(): Environment {
  const { settings } = parseArgs({ options: { settings: { type: 'string', default: '.env' } } }).values;
  if (!existsSync(settings))
    throw new Error(`There is no ${settings}. Copy .env.example to it and fill it in.`);
  return { ...process.env, ...parseEnv(readFileSync(settings, 'utf8')) };
}

export function checkSettings(env: Environment): Deployment {
  console.log('Checking the settings…');
  refuseUnfitSettings(env);
  const { projectId } = readAppSettings(env).firebase;
  const { smsGateway } = createRequire(__filename)(serverGateways(env)['@gateway/sms'] ?? '') as {
    smsGateway: SmsGateway | null;
  };
  const server = readServerSettings({
    ...env,
    FUNCTIONS_URL: env.FUNCTIONS_URL || deployedFunctionsUrl(projectId),
  });

  const all = Object.entries({ ...server, ...smsGateway?.readSettings(env) }).flatMap(
    ([name, value]): Settings => (value === undefined ? [] : [[name, String(value)]]),
  );
  const secretNames = [...SECRET_NAMES, ...(smsGateway?.secretNames ?? [])];
  const missing = secretNames.find((secret) => !all.some(([name]) => name === secret));
  if (missing) throw new Error(`${missing} is missing`);
  return {
    projectId,
    plain: all.filter(([name]) => !secretNames.includes(name)),
    secrets: all.filter(([name]) => secretNames.includes(name)),
  };
}

/** Leaves the functions built and ready to deploy. */
export async function buildRelease(env: Environment, projectId: string): Promise<void> {
  console.log('Building the functions…');
  await buildFunctions(env, path.join(ROOT, 'functions'));
  console.log('Exporting the app for Android and iOS…');
  exportApp(env, path.join(ROOT, '.run/release'));
  console.log(`Ready to release to ${projectId}.`);
}
