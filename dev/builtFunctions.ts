import { createRequire } from 'node:module';
import path from 'node:path';
import { folderOf } from './stack/stack';

/** The functions as the demo's emulator runs them. Only a build has the chosen gateways in it. */
export function builtFunctions(): object {
  return createRequire(__filename)(
    path.join(folderOf({ projectId: String(process.env.GCLOUD_PROJECT) }), 'functions'),
  ) as object;
}
