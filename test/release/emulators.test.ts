import { rmSync } from 'node:fs';
import { startEmulators } from '@/dev/stack/emulators';
import { shutDown } from '@/dev/stack/processes';
import { folderOf, functionsUrlOf, type Stack } from '@/dev/stack/stack';
import { testStack } from '../support/stack';
import { freePorts } from './freePorts';

const projectId = 'demo-emulators-test';

afterAll(async () => {
  jest.spyOn(process, 'exit').mockImplementation();
  await shutDown(0);
  rmSync(folderOf({ projectId }), { recursive: true });
});

test('a request runs its own function, though the process that all share is still busy with another', async () => {
  const ports = await freePorts(Object.keys(testStack.ports));
  const stack = { ...testStack, projectId, ports } as Stack;
  await startEmulators(stack, ['--only', 'functions'], `${__dirname}/busyFunctions.ts`);

  const asked = Array.from({ length: 20 }, (_, index) => (index % 2 ? 'second' : 'first'));
  const answered = [];
  for (const name of asked) answered.push(await (await fetch(`${functionsUrlOf(stack)}/${name}`)).text());

  expect(answered).toEqual(asked);
});
