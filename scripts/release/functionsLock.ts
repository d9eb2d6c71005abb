import { readFileSync } from 'node:fs';
import path from 'node:path';
import manifest from '@/functions/package.json';
import { ROOT } from '../gateways';

type Locked = {
  version?: string;
  integrity?: string;
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
};

/** `packages` goes by the folder that each is installed in. */
type Lock = { name: string; version: string; packages: Record<string, Locked> };

const WORKSPACE = 'functions';

function namesNeededBy(locked: Locked): string[] {
  const peers = Object.keys(locked.peerDependencies ?? {});
  return [
    ...Object.keys({ ...locked.dependencies, ...locked.optionalDependencies }),
    ...peers.filter((name) => !locked.peerDependenciesMeta?.[name]?.optional),
  ];
}

function folderUnder(parent: string, name: string): string {
  return path.posix.join(parent, 'node_modules', name);
}

/** Where Node looks for a package, nearest first. */
function lookups(from: string, name: string): string[] {
  const further = from === '.' ? [] : lookups(path.posix.dirname(from), name);
  return [folderUnder(from, name), ...further];
}

/**
 * The functions' part of the root lock file, as a lock file of their own. Only their folder is uploaded, and without
 * one Cloud Build would install newer versions than were tested. npm writes none for a workspace.
 */
export function functionsLock(): Lock {
  const root = JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8')) as Lock;
  const packages: Lock['packages'] = {};
  // By each folder of the new lock, its folder in the root's. The loop also visits those that it adds.
  const origins = new Map([['', WORKSPACE]]);
  for (const [folder, origin] of origins) {
    const locked = (packages[folder] = root.packages[origin] ?? {});
    for (const name of namesNeededBy(locked)) {
      const tested = lookups(origin, name).find((at) => at in root.packages);
      if (!tested) throw new Error(`package-lock.json lacks ${name}, which ${origin} needs.`);
      const nearest = lookups(folder, name).find((at) => origins.has(at));
      if (!nearest) origins.set(folderUnder('', name), tested);
      else if (origins.get(nearest) !== tested) origins.set(folderUnder(folder, name), tested);
    }
  }
  return { ...root, name: manifest.name, version: manifest.version, packages };
}
