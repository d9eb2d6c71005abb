import { copyToNewFavourite } from '@/functions/src';
import { refreshInstallerCopies } from '@/functions/src/copies/triggers';
import { table } from '@/functions/src/platform/collections';
import type { InstallerProfile } from '@/types/installer';
import { call } from '../support/calls';
import { addInstaller, addUser, type Installer } from '../support/data';
import { addFavourite, changeProfile } from '../support/profiles';

async function heart(installer: Installer) {
  const ref = await addFavourite(await addUser(), installer);
  await copyToNewFavourite.run({ params: { id: ref.id } } as never);
  return ref;
}

/** Changes the profile, and resolves to the delivery of that change's event. */
async function edit(installer: Installer, change: Partial<InstallerProfile>) {
  const ref = table('installers').doc(installer.id);
  const before = await ref.get();
  await changeProfile(installer, change);
  const event = { params: { uid: installer.id }, data: { before, after: await ref.get() } };
  return () => refreshInstallerCopies.run(event as never);
}

async function copiesOf({ id }: Installer) {
  const { docs } = await table('favourites').where('installerId', '==', id).get();
  return docs.map((favourite) => favourite.data().installer);
}

const LEFT = { hasLeft: true, categories: ['thermal'], city: 'Cluj-Napoca' };

test('every favourite holds what its row and Call need, and follows the profile', async () => {
  const installer = await addInstaller();
  const [listed] = [await heart(installer), await heart(installer)];
  await listed.update({ list: 'Acasă' });
  const copy = { name: 'Ioan Mureșan', city: 'Cluj-Napoca', phone: '+40744000222' };
  expect(await copiesOf(installer)).toMatchObject([copy, copy]);

  const phone = '+40744000333';
  const deliver = await edit(installer, { phone });
  await deliver();
  expect(await copiesOf(installer)).toMatchObject([{ phone }, { phone }]);
  expect((await listed.get()).data()?.list).toBe('Acasă');
});

test('a hidden installer leaves the favourites until restored, even if an older event comes late', async () => {
  const installer = await addInstaller();
  await heart(installer);
  const deliverLate = await edit(installer, { displayName: 'Ioan Pop' });
  const deliverHiding = await edit(installer, { hidden: true });
  await deliverHiding();
  await deliverLate();
  expect(await copiesOf(installer)).toEqual([{ ...LEFT, revision: 2 }]);

  await heart(installer);
  expect(await copiesOf(installer)).toEqual(Array(2).fill({ ...LEFT, revision: 2 }));
  const deliverRestoring = await edit(installer, { hidden: false });
  await deliverRestoring();
  expect(await copiesOf(installer)).toMatchObject([{ name: 'Ioan Pop' }, { name: 'Ioan Pop' }]);
});

test('only the trade and town of a deleted installer stay in a favourite', async () => {
  const installer = await addInstaller();
  await heart(installer);
  await call(installer, 'deleteAccount');
  expect(await copiesOf(installer)).toEqual([{ ...LEFT, revision: 1 }]);
});

test('a favourite that is removed before its copy arrives stays removed', async () => {
  const installer = await addInstaller();
  const ref = await addFavourite(await addUser(), installer);
  await ref.delete();
  await copyToNewFavourite.run({ params: { id: ref.id } } as never);
  expect(await copiesOf(installer)).toEqual([]);
});
