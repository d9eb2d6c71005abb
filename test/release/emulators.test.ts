import { startEmulators } from '@/dev/stack/emulators';
import { shutDown } from '@/dev/stack/processes';
import { functionsUrlOf, type Stack } from '@/dev/stack/stack';
import { testStack } from '../support/stack';
import { freePorts } from './freePorts';

afterAll(() => {
  jest.spyOn(process, 'exit').mockImplementation();
  return shutDown(0);
});

test('a request runs its own function, though the process that all share is still busy with another', async () => {
  const ports = await freePorts(Object.keys(testStack.ports));
  const stack = { ...testStack, projectId: 'demo-emulators-test', ports } as Stack;
  await startEmulators(stack, ['--only', 'functions'], `${__dirname}/busyFunctions.ts`);

  const asked = Array.from({ length: 20 }, (_, index) => (index % 2 ? 'second' : 'first'));
  const answered = [];
  for (const name of asked) answered.push(await (await fetch(`${functionsUrlOf(stack)}/${name}`)).text());

  expect(answered).toEqual(asked);
});
