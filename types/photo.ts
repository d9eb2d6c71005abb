/** A photo in a form. It is plain JSON, so it can be kept in a draft; its copy on the phone is found by its key. */
export type DraftPhoto = {
  key: string;
  /** Picked for this form, and so nowhere else until it has been uploaded. */
  isNew?: true;
  /** It came with an appliance, and goes with it. */
  isPlate?: true;
};

export type PhotoSize = 'full' | 'thumbnail';
export type PhotoOrigin = 'camera' | 'gallery';

/** As the picker describes it. Its sides may be swapped, or zero. */
export type PickedPhoto = { uri: string; width: number; height: number; mimeType?: string };

export type Upload =
  | { stage: 'preparing' | 'waiting' | 'sending' }
  | { stage: 'stored'; at: number }
  | { stage: 'failed'; error: unknown };
