export { clearEndedInactivity } from './clearEndedInactivity';
export { copyToNewFavourite, emptyFavouriteCopies, refreshFavouriteCopies } from './favouriteCopies';
export { saveProfile } from './saveProfile';
