export function PhotoGallery(_: { photoKeys: string[] }): null {
  return null;
}
