export function SafetyLink(): null {
  return null;
}
