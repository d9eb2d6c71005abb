export function LegalScreen(): null {
  return null;
}
