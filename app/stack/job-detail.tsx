export function JobDetailScreen(): null {
  return null;
}
