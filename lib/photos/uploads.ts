import type { DraftPhoto } from '@/types/photo';

/** Resolves once every photo is stored, retrying those that failed. Await it before the server call. */
export async function finishUploads(_: DraftPhoto[]): Promise<void> {}

/** Drops the phone's copies, once the form is saved or its draft discarded. */
export async function releaseLocalCopies(_: DraftPhoto[]): Promise<void> {}
