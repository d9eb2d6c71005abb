export { mediaFunctions as media } from '@gateway/media-keeper';
