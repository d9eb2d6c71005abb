export function HelpScreen(): null {
  return null;
}
