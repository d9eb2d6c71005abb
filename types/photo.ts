/** A photo in a form. It is plain JSON, so it can be kept in a draft. One already stored is just its key. */
export type DraftPhoto = { key: string; localUri?: string };
