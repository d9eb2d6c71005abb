import { photo } from './serve';
import { sweep } from './sweep';
import { remove, upload } from './uploads';

export { mediaKeeper } from './keeper';

export const mediaFunctions = { upload, remove, photo, sweep };
