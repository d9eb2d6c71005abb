export { changeVisit, reportCannotCome } from './calls';
