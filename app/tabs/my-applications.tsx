export function MyApplicationsScreen(): null {
  return null;
}
