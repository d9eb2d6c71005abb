export function InboxBell(): null {
  return null;
}
