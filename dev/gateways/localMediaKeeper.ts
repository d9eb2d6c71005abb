import type { MediaKeeper } from '@/functions/src/gateways/MediaKeeper';
import { mediaKeeper as unsetKeeper } from '@/functions/src/gateways/unset';

export { mediaFunctions } from '@/functions/src/gateways/unset';

/** The local store's files never leave the phone, so the server takes any key on trust. */
export const mediaKeeper: MediaKeeper = { ...unsetKeeper, changePhotos: async () => undefined };
