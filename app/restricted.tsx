export function RestrictedScreen(): null {
  return null;
}
