import { readdirSync, readFileSync } from 'node:fs';

const FOLDERS = ['adapters', 'app', 'components', 'hooks', 'lib'];

test('every module that restores itself, or clears up at sign-out, runs at the start', () => {
  const cannotWait = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
  )
    .filter((file) => /\.tsx?$/.test(file))
    .filter((file) =>
      /^(onAccountLeft|useSession\.subscribe| {2}persist)\(/m.test(readFileSync(file, 'utf8')),
    )
    .map((file) => file.replace(/\..*/, ''));
  const started = readFileSync('app/run-at-start.ts', 'utf8').match(/(?<=^import '@\/)[^']+/gm);

  expect(cannotWait).toContain('lib/photos/uploads');
  expect(new Set(started)).toEqual(new Set(cannotWait));
});
