/** An identifier that is unique among one user's entries. */
export function createId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 10);
}
