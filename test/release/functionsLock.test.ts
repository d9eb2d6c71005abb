import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { functionsLock } from '@/scripts/release/functionsLock';

const lock = functionsLock();

test("npm finds in the functions' lock file all that they need, and nothing more", () => {
  const folder = mkdtempSync(`${tmpdir()}/functions-lock-`);
  copyFileSync('functions/package.json', `${folder}/package.json`);
  writeFileSync(`${folder}/package-lock.json`, JSON.stringify(lock));
  const { status, stdout } = spawnSync('npm', ['ls', '--all', '--package-lock-only', '--json'], {
    cwd: folder,
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });

  expect(JSON.parse(stdout).problems).toBeUndefined();
  expect(status).toBe(0);
});

test("it pins the tested packages, with sharp's build for Google's machines, and names no registry", () => {
  const root: typeof lock = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const tested = new Set(Object.values(root.packages).map(({ integrity }) => integrity));
  const [, ...packages] = Object.values(lock.packages);

  expect(packages.filter(({ integrity }) => !integrity || !tested.has(integrity))).toEqual([]);
  expect(Object.keys(lock.packages)).toContain('node_modules/@img/sharp-linux-x64');
  expect(JSON.stringify(lock)).not.toContain('"resolved"');
});
