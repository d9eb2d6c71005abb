export function AccountScreen(): null {
  return null;
}
