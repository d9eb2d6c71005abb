export { pushGateway } from '@/lib/gateways/unset';
