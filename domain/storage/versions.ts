/** Of two versions written as `2.10.0`. */
export function isOlderVersion(version: string, than: string): boolean {
  const [own = [], other = []] = [version, than].map((text) =>
    text.split('.').map((part) => parseInt(part, 10)),
  );
  const difference = other.map((part, index) => (own[index] ?? 0) - part).find((gap) => gap !== 0);
  return difference !== undefined && difference < 0;
}
