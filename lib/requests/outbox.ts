import { difference, keyBy, noop, omit, partition } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { RequestDraft } from '@/domain/requests/draft';
import type { CheckedRequest } from '@/domain/requests/schema';
import type { CallResult } from '@/types/calls';
import type { DraftPhoto } from '@/types/photo';

export type Unsent = {
  call: 'postRequest' | 'editRequest';
  draft: RequestDraft;
  /** The places, counted from 1, of photos that were still being prepared when the app closed. */
  lostPhotos?: number[];
  /** Its call has left at least once, whatever came of it. */
  mayBePosted?: boolean;
  /** Discarded after that. It stays, out of sight, until the server has cancelled it or is known not to have it. */
  isRecalled?: true;
  /** The photos that it is posted without. Every retry leaves out the same ones, and so is the same request. */
  laterKeys?: string[];
  /** It is posted, and only those photos are left to send. */
  isPosted?: true;
};

type OutboxState = {
  /** By the draft's id, oldest first. Undefined while they are being read. */
  drafts: Record<string, Unsent> | undefined;
  sendingIds: string[];
};

/** The outside world, as the outbox needs it. */
export type Couriers = {
  load(): Promise<Unsent[]>;
  save(drafts: Unsent[]): Promise<void>;
  hasCopy(photo: DraftPhoto): Promise<boolean>;
  upload(photos: DraftPhoto[]): Promise<void>;
  isUploaded(photo: DraftPhoto): boolean;
  /** Succeeds also when the request is over. */
  addPhotos(requestId: string, photoKeys: string[]): Promise<void>;
  release(photos: DraftPhoto[]): Promise<void>;
  call(name: Unsent['call'], input: CheckedRequest): Promise<CallResult<'postRequest'>>;
  /** Succeeds also when there is nothing to cancel. */
  cancel(requestId: string): Promise<void>;
};

export type Outbox = {
  state: StoreApi<OutboxState>;
  /** The drafts that a form has open. A second form never takes one of these. */
  inUse: Set<string>;
  /** `formerId` is for a draft that has taken a new id. */
  keep(unsent: Unsent, formerId?: string): Promise<void>;
  /** Resolves to the id of the request to show, or to null if the draft was discarded meanwhile. */
  send(unsent: Unsent, input: CheckedRequest): Promise<string | null>;
  /** Makes a sending post now, and send the photos that it is waiting for afterwards. */
  hurry(id: string): void;
  /** Tries again to send the photos that follow a posted request. */
  sendPhotos(id: string): Promise<unknown>;
  /** The sending that is under way for a draft, if any. */
  sendingOf(id: string): Promise<string | null> | undefined;
  /** Stops its sending, and cancels the request if that got through. Of a posted one it only gives up the photos. */
  discard(id: string): Promise<void>;
  /** Drops the draft of a request that is to stay posted. Photos that were to follow it still do. */
  forget(id: string): Promise<void>;
  /** Tries again what was asked for and cut short: cancelling what was discarded, and photos that were to follow. */
  catchUp(): Promise<unknown>;
};

function keysOf(photos: DraftPhoto[]): string[] {
  return photos.map(({ key }) => key);
}

/** Owns each draft and its sending, so that neither depends on a screen. It sends nothing unless asked. */
export function createOutbox(couriers: Couriers): Outbox {
  const state = createStore<OutboxState>(() => ({ drafts: undefined, sendingIds: [] }));
  const sendings = new Map<string, Promise<string | null>>();
  const calls = new Map<string, Promise<unknown>>();
  const hurries = new Map<string, () => void>();
  const drafts = (): Record<string, Unsent> => state.getState().drafts ?? {};

  const store = (next: Record<string, Unsent>): Promise<void> => {
    state.setState({ drafts: next });
    return couriers.save(Object.values(next));
  };
  const keep = (unsent: Unsent, formerId = unsent.draft.id): Promise<void> => {
    const { id } = unsent.draft;
    return store({
      ...omit(drafts(), [formerId]),
      [id]: { mayBePosted: drafts()[id]?.mayBePosted, laterKeys: drafts()[id]?.laterKeys, ...unsent },
    });
  };
  const forget = async (id: string): Promise<void> => {
    const photos = drafts()[id]?.draft.photos ?? [];
    await store(omit(drafts(), [id]));
    await couriers.release(photos);
  };

  const showSendings = (): void => state.setState({ sendingIds: [...sendings.keys()] });
  const finishRecalls = (): Promise<unknown> => {
    const recalled = Object.values(drafts()).filter(({ isRecalled }) => isRecalled);
    return Promise.allSettled(
      recalled.map(async ({ draft: { id } }) => {
        // A call that has left cannot be stopped, only undone once it is over.
        await calls.get(id)?.catch(noop);
        await couriers.cancel(id);
        await forget(id);
      }),
    );
  };
  const discard = async (id: string): Promise<void> => {
    const unsent = drafts()[id];
    sendings.delete(id);
    showSendings();
    if (!unsent?.mayBePosted || unsent.isPosted || unsent.call !== 'postRequest') return forget(id);
    await keep({ ...unsent, isRecalled: true });
    void finishRecalls();
  };

  /** One sending at a time for each draft. Once it is discarded, its failure is nobody's concern. */
  const track = (
    id: string,
    run: (isWanted: () => boolean) => Promise<string | null>,
  ): Promise<string | null> => {
    const isWanted = (): boolean => sendings.get(id) === sending;
    const sending: Promise<string | null> =
      sendings.get(id) ??
      run(isWanted)
        .catch((error: unknown) => (isWanted() ? Promise.reject(error) : null))
        .finally(() => isWanted() && sendings.delete(id) && showSendings());
    sendings.set(id, sending);
    showSendings();
    return sending;
  };

  const sendPhotos = async (id: string): Promise<unknown> => {
    const unsent = drafts()[id];
    if (!unsent?.isPosted || unsent.draft.photos.length === 0) return;
    const { draft } = unsent;
    return track(id, async (isWanted) => {
      await couriers.upload(draft.photos);
      if (!isWanted()) return null;
      await couriers.addPhotos(id, keysOf(draft.photos));
      // It stays to name any photo that was lost, until that has been read.
      if (unsent.lostPhotos)
        await keep({ ...unsent, draft: { ...draft, photos: [] } }).then(() => couriers.release(draft.photos));
      else await forget(id);
      return id;
    });
  };

  /** Of a draft that is posted, keeps only the photos that are to follow, if there are any. */
  const keepLaterPhotos = async (id: string): Promise<void> => {
    const unsent = drafts()[id];
    const [photos, sent] = partition(unsent?.draft.photos ?? [], ({ key }) =>
      Boolean(unsent?.laterKeys?.includes(key)),
    );
    if (!unsent || photos.length === 0) return forget(id);
    await keep({ call: unsent.call, draft: { ...unsent.draft, photos }, isPosted: true });
    await couriers.release(sent);
  };

  /** Waits for the photos or for `hurry`, and resolves to the keys of those that are to follow. */
  const awaitPhotos = async ({ id, photos }: RequestDraft): Promise<string[]> => {
    const { laterKeys = [] } = drafts()[id] ?? {};
    const [later, first] = partition(photos, ({ key }) => laterKeys.includes(key));
    const hurried = new Promise<void>((resolve) => hurries.set(id, resolve));
    return Promise.race([
      couriers.upload(first).then(() => keysOf(later)),
      hurried.then(() => keysOf(photos.filter((photo) => !couriers.isUploaded(photo)))),
    ]).finally(() => hurries.delete(id));
  };

  const deliver = async (
    unsent: Unsent,
    input: CheckedRequest,
    isWanted: () => boolean,
  ): Promise<string | null> => {
    const { call, draft } = unsent;
    const [laterKeys] = await Promise.all([awaitPhotos(draft), keep(unsent)]);
    // This has to outlive the app before the call leaves.
    if (isWanted()) await keep({ ...unsent, laterKeys, mayBePosted: true });
    if (!isWanted()) return null;
    const answer = couriers.call(call, { ...input, photoKeys: difference(keysOf(draft.photos), laterKeys) });
    calls.set(draft.id, answer);
    const { alreadyPostedId } = await answer;
    if (!isWanted()) return null;
    await (alreadyPostedId ? forget(draft.id) : keepLaterPhotos(draft.id));
    return alreadyPostedId ?? draft.id;
  };

  const send = (unsent: Unsent, input: CheckedRequest): Promise<string | null> => {
    const { id } = unsent.draft;
    const sending = track(id, (isWanted) => deliver(unsent, input, isWanted));
    // The request's own screen shows how they fare.
    sending.then(() => sendPhotos(id)).catch(noop);
    return sending;
  };

  const catchUp = (): Promise<unknown> =>
    Promise.allSettled([finishRecalls(), ...Object.keys(drafts()).map(sendPhotos)]);

  const withoutLostPhotos = async (unsent: Unsent): Promise<Unsent> => {
    const { photos } = unsent.draft;
    const isThere = await Promise.all(photos.map((photo) => !photo.isNew || couriers.hasCopy(photo)));
    const lostPhotos = photos.flatMap((_, index) => (isThere[index] ? [] : index + 1));
    if (lostPhotos.length === 0) return unsent;
    return {
      ...unsent,
      lostPhotos,
      draft: { ...unsent.draft, photos: photos.filter((_, index) => isThere[index]) },
    };
  };
  void couriers
    .load()
    .then((saved) => Promise.all(saved.map(withoutLostPhotos)))
    .then((saved) => state.setState({ drafts: keyBy(saved, ({ draft }) => draft.id) }))
    .then(catchUp);

  return {
    state,
    inUse: new Set(),
    keep,
    send,
    discard,
    forget: (id) => keepLaterPhotos(id).then(() => void sendPhotos(id).catch(noop)),
    hurry: (id) => hurries.get(id)?.(),
    sendPhotos,
    catchUp,
    sendingOf: (id) => sendings.get(id),
  };
}
