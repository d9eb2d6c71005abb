export { mediaStore } from '@/lib/gateways/unset';
