export { readMarket } from './readMarket';
