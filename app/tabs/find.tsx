export function FindScreen(): null {
  return null;
}
