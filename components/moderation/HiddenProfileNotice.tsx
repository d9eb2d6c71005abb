export function HiddenProfileNotice(_: { reason: string | null }): null {
  return null;
}
