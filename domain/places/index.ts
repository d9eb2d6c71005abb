export { likeliestPlace, placesAround } from './around';
export { allPlaces, knownPlace, locate, placeById, placesInCounty } from './bundle';
export { matchPlaces, searchPlaces } from './search';
