export function ModerationScreen(): null {
  return null;
}
