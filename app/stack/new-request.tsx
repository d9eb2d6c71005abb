export function NewRequestScreen(): null {
  return null;
}
