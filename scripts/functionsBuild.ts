import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from '@/functions/package.json';
import type { Environment } from '@/types/settings';
import { ROOT, serverGateways } from './gateways';

/** Bundles the functions with the shared rules and the chosen gateways into `<folder>/lib`. */
export function functionsBuild(
  env: Environment,
  folder: string,
  entryPoint = 'functions/src/index.ts',
): BuildOptions {
  return {
    absWorkingDir: ROOT,
    entryPoints: [entryPoint],
    outfile: path.join(folder, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(manifest.dependencies),
    alias: serverGateways(env),
  };
}
