export { splitTile } from './splitTile';
