import { omit, throttle } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyOfConversation } from '@/domain/conversations/ids';
import type { DraftPhoto } from '@/types/photo';
import { oneAtATime } from '@/utils/oneAtATime';
import { onAccountLeft, signedInUid } from '../accounts/session';
import { finishUploads, releaseLocalCopies } from '../photos/uploads';
import { callServer } from '../server/callServer';
import { isOnline } from '../server/connection';
import { Refusal } from '../server/errors';
import { accountStorage } from '../storage/accountStorage';
import { showError } from '../ui/toast';

/** It has an id while it is, unchanged, a message that may have arrived. */
export type MessageDraft = { text: string; photos: DraftPhoto[]; id?: string };

/** Its id is made once, so that a retry finds the first try. */
export type UnsentMessage = MessageDraft & { id: string; conversationId: string };

type Progress = { stage: 'sending' | 'sent' } | { stage: 'failed'; error: unknown };

type State = {
  /** By conversation. */
  drafts: Partial<Record<string, MessageDraft>>;
  /** Oldest first. */
  unsent: UnsentMessage[];
  /** By message. It is not saved: after a restart, nothing is sent unasked. */
  progress: Partial<Record<string, Progress>>;
};

export type UnsentMessages = {
  state: StoreApi<State>;
  changeDraft(conversationId: string, change: Partial<MessageDraft>): void;
  add(conversationId: string, draft: MessageDraft): void;
  send(message: UnsentMessage): Promise<void>;
  /** For one that has arrived, or has gone back into the draft. */
  forget(id: string): void;
};

export const NO_DRAFT: MessageDraft = { text: '', photos: [] };

const SAVE_EVERY_MS = 500;

function create(uid: string): UnsentMessages {
  const storage = accountStorage(uid, { secure: true });
  // The secure store is too slow to keep up with typing.
  const setItem = throttle((name: string, text: string) => {
    if (signedInUid() === uid) storage.setItem(name, text).catch(showError);
  }, SAVE_EVERY_MS);
  const state = createStore<State>()(
    persist((): State => ({ drafts: {}, unsent: [], progress: {} }), {
      name: 'unsentMessages',
      storage: createJSONStorage(() => ({ ...storage, setItem })),
      partialize: ({ drafts, unsent, progress }) => ({
        drafts,
        unsent: unsent.filter(({ id }) => progress[id]?.stage !== 'sent'),
      }),
    }),
  );
  // Messages arrive in the order that they were written.
  const inTurn = oneAtATime();
  const note = (id: string, next: Progress): unknown =>
    state.setState(({ progress }) => ({ progress: { ...progress, [id]: next } }));

  const deliver = async ({ id, conversationId, text, photos }: UnsentMessage): Promise<void> => {
    if (!isOnline()) throw new Refusal('offline');
    await finishUploads(photos);
    if (signedInUid() !== uid) throw new Refusal('signed_out');
    await callServer('sendMessage', {
      ...keyOfConversation(conversationId),
      id,
      text,
      photoKeys: photos.map(({ key }) => key),
    });
    await releaseLocalCopies(photos);
  };
  const send = async (message: UnsentMessage): Promise<void> => {
    note(message.id, { stage: 'sending' });
    setItem.flush();
    await inTurn(() => deliver(message)).then(
      () => note(message.id, { stage: 'sent' }),
      (error: unknown) => note(message.id, { stage: 'failed', error }),
    );
  };

  return {
    state,
    send,
    changeDraft: (id, change) =>
      state.setState(({ drafts }) => {
        const draft = { ...NO_DRAFT, ...drafts[id], id: undefined, ...change };
        return {
          drafts: draft.text || draft.photos.length > 0 ? { ...drafts, [id]: draft } : omit(drafts, [id]),
        };
      }),
    add: (conversationId, draft) => {
      const message = { ...draft, conversationId, id: draft.id ?? randomUUID() };
      state.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
      void send(message);
    },
    forget: (id) => state.setState(({ unsent }) => ({ unsent: unsent.filter((one) => one.id !== id) })),
  };
}

const byAccount = new Map<string, UnsentMessages>();

onAccountLeft(() => byAccount.clear());

/** What this account has written and the server may not have. It outlives any screen, and a restart. */
export function unsentMessagesOf(uid: string): UnsentMessages {
  const own = byAccount.get(uid) ?? create(uid);
  byAccount.set(uid, own);
  return own;
}
