export function JobsScreen(): null {
  return null;
}
