export function SafetyScreen(): null {
  return null;
}
