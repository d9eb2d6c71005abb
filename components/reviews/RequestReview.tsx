import type { ServiceRequest } from '@/types/request';

export function RequestReview(_: { request: ServiceRequest; installerName: string }): null {
  return null;
}
