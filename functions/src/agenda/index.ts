export { changeAgenda } from './changeAgenda';
