/**
 * Returns a version 4 UUID. Hermes has no `crypto`, and the app's injectable random source would
 * repeat identifiers whenever it is seeded, so this uses Math.random.
 */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const digits = placeholder === 'x' ? '0123456789abcdef' : '89ab';
    return digits[Math.floor(Math.random() * digits.length)];
  });
}
