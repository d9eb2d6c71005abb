import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions, Plugin } from 'esbuild';
import manifest from '@/functions/package.json';
import type { Environment } from '@/types/settings';
import { ROOT, serverGateways } from './gateways';

const SOURCE = path.join(ROOT, 'functions/src');
const INDEX = path.join(SOURCE, 'index.ts');

/** Heavy modules that few calls need. Each is a bundle of its own, which Node compiles only when it is asked for. */
const ON_DEMAND = {
  postAgain: path.join(SOURCE, 'requests/postAgain.ts'),
  numberingPlan: path.join(ROOT, 'domain/input/numberingPlan.ts'),
};

/** No module of ours is imported only for what it does as it loads, so one whose exports go unused is left out. */
const onlyUsedModules: Plugin = {
  name: 'only-used-modules',
  setup(build) {
    build.onResolve({ filter: /^(\.|@\/)/ }, async ({ path: name, pluginData, ...from }) => {
      if (pluginData || from.importer.includes('node_modules')) return null;
      return { ...(await build.resolve(name, { ...from, pluginData: 'asked' })), sideEffects: false };
    });
  },
};

/** For the binary search of `platform/placeById.ts`. */
const localitiesById: Plugin = {
  name: 'localities-by-id',
  setup(build) {
    build.onLoad({ filter: /localities\.json$/ }, (file) => {
      const rows = readFileSync(file.path, 'utf8').match(/^\d.*\d/gm) ?? [];
      return {
        contents: `[\n${rows.sort((a, b) => parseInt(a) - parseInt(b)).join(',\n')}\n]`,
        loader: 'copy',
      };
    });
  },
};

/** Bundles all the functions as one, with the shared rules and the chosen gateways, into `<folder>/lib`. */
export function singleBundle(env: Environment, folder: string, entryPoint = INDEX): BuildOptions {
  return {
    absWorkingDir: ROOT,
    entryPoints: { index: entryPoint },
    outdir: path.join(folder, path.dirname(manifest.main)),
    bundle: true,
    platform: 'node',
    target: 'node20',
    // A package's ES build can be bundled without what goes unused.
    mainFields: ['module', 'main'],
    sourcemap: true,
    sourcesContent: false,
    // Names stay, for the frames in the logs.
    minifyWhitespace: true,
    minifySyntax: true,
    // Nearly every function needs one of uuid's 16 files.
    external: Object.keys(manifest.dependencies).filter((name) => name !== 'uuid'),
    alias: { ...serverGateways(env), '@/domain/places/byId': path.join(SOURCE, 'platform/placeById.ts') },
    // Data stays in files of its own, which Node reads faster than code, and only when they are needed.
    loader: { '.json': 'copy' },
    assetNames: '[name]',
    plugins: [onlyUsedModules, localitiesById],
    logOverride: { 'ignored-bare-import': 'error' },
  };
}

/** By the name of each export of the index, a module that exports it alone. */
function moduleOfEach(): Record<string, string> {
  const statements = readFileSync(INDEX, 'utf8').match(/^export [^;]+/gm) ?? [];
  return Object.fromEntries(
    statements.flatMap((statement) => {
      const [, list, from] = /^export \{(.+)\} (from .+)$/s.exec(statement) ?? [];
      const exported = list?.match(/\w+( as \w+)?/g);
      if (!exported) throw new Error(`${INDEX} must name each function: ${statement}`);
      return exported.map((one) => [one.split(' ').at(-1), `export { ${one} } ${from};`]);
    }),
  );
}

/** What is deployed: `main.ts`, and the bundles that it chooses from, so that an instance loads only its own function. */
export function functionsBuild(env: Environment, folder: string): BuildOptions {
  const modules = moduleOfEach();
  const oneFunction: Plugin = {
    name: 'one-function',
    setup(build) {
      build.onResolve({ filter: /^function:/ }, (entry) => ({
        path: entry.path.replace('function:', ''),
        namespace: 'function',
      }));
      build.onLoad({ filter: /./, namespace: 'function' }, (entry) => ({
        contents: modules[entry.path],
        resolveDir: SOURCE,
      }));
    },
  };
  const { external = [], plugins = [], ...options } = singleBundle(env, folder);
  return {
    ...options,
    external: [...external, ...Object.keys(ON_DEMAND).map((name) => `./${name}`)],
    entryPoints: {
      ...Object.fromEntries(Object.keys(modules).map((name) => [name, `function:${name}`])),
      ...ON_DEMAND,
      all: INDEX,
      index: path.join(SOURCE, 'main.ts'),
    },
    plugins: [oneFunction, ...plugins],
  };
}
