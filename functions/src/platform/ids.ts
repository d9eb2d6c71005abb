import { v5 } from 'uuid';

const NAMESPACE = 'c2d5b0a4-6f1e-4b7a-9d38-5e0f7a1c4b92';

/** A UUID of what makes a document unique, so that a repeat finds the first. */
export function idOf(...parts: string[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}

export function applicationIdOf(requestId: string, installerId: string): string {
  return idOf('application', requestId, installerId);
}
