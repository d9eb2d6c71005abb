export function InboxScreen(): null {
  return null;
}
