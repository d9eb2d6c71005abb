export function BlockedScreen(): null {
  return null;
}
