export function InstallerProfileScreen(): null {
  return null;
}
