/** A browser reads out by itself whatever has the role of an alert or a status. */
export function announce(): void {}
