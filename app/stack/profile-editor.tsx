export function ProfileEditorScreen(): null {
  return null;
}
