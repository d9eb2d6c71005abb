export function ModerationNoticeScreen(): null {
  return null;
}
