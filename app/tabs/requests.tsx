export function RequestsScreen(): null {
  return null;
}
