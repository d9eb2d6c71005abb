export function OwnProfileScreen(): null {
  return null;
}
