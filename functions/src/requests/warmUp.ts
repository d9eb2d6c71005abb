import { parsePhone } from '@/domain/input/phones';
import { placeById } from '@/domain/places/bundle';
import { compileMasks } from './compileMasks';
import { loadPostAgain } from './loadPostAgain';

/** Loads and compiles all that a post may need. */
export function warmUp(): void {
  parsePhone('0722123456');
  placeById(0);
  compileMasks();
  // That bundle has its own copy of the masks.
  loadPostAgain().compileMasks();
}
