export function WelcomeScreen(): null {
  return null;
}
