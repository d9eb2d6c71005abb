import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { PAGE_SIZE } from '@/constants/limits';
import { table } from '@/functions/src/platform/collections';
import { useReviews } from '@/hooks/reviews/useReviews';
import { firestore } from '@/lib/server/firestore';
import { allowServer } from '@/lib/server/gate';
import { createQueryClient } from '@/lib/storage/queryClient';
import { addInstaller, addUser } from '../support/data';
import { addHistory } from '../support/longLists';
import { openApp, signIn } from './support/app';

test('a list that has grown keeps its length when another screen starts to follow it', async () => {
  const { household, installer } = await addHistory(PAGE_SIZE + 1);
  await signIn(household);
  allowServer();
  const client = createQueryClient();
  const wrapper = ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  const follow = () => renderHook(() => useReviews(installer.id), { wrapper });

  const first = follow();
  await waitFor(() => expect(first.result.current.data).toHaveLength(PAGE_SIZE));
  await act(async () => first.result.current.fetchNextPage());
  await waitFor(() => expect(first.result.current.data).toHaveLength(PAGE_SIZE + 1));

  const second = follow();
  await table('reviews').doc(first.result.current.data![0].id).update({ text: 'Edited.' });
  await waitFor(() => expect(second.result.current.data![0].text).toBe('Edited.'));
  expect(first.result.current.data).toHaveLength(PAGE_SIZE + 1);
  [first, second].forEach(({ unmount }) => unmount());
});

test('a connection that was cut in the background comes back with the app', async () => {
  const listeners = jest.mocked(AppState.addEventListener).mockClear().mock;
  await addInstaller();
  await openApp(await addUser());
  await screen.findByTestId('installer-card');

  await disableNetwork(firestore);
  await screen.findByTestId('offline-banner');
  await act(async () => listeners.calls.forEach(([, listener]) => listener('active')));
  await waitFor(() => expect(screen.queryByTestId('offline-banner')).not.toBeOnTheScreen());
});
