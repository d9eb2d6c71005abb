export function RequestDetailScreen(): null {
  return null;
}
