export { mediaFunctions, mediaKeeper } from '@/functions/src/gateways/unset';
