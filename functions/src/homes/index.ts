export { changeHome } from './changeHome';
export { remindOfChecks } from './remindOfChecks';
export { saveHome } from './saveHome';
