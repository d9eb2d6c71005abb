export async function saveFile(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
  type: string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
