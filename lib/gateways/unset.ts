import type { MediaStore } from './MediaStore';
import type { PushGateway } from './PushGateway';

// What an `@gateway/…` import gives when the settings name no module for it.
export const mediaStore: MediaStore | null = null;
export const pushGateway: PushGateway | null = null;
