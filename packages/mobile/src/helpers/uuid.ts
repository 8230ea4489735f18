// Random identifiers that make a repeated write idempotent.

/**
 * Returns a version 4 UUID. Hermes has no `crypto`; `Math.random` suffices because the server
 * authorizes by account and never by knowledge of an id.
 */
export function generateUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const digit = Math.floor(Math.random() * 16);
    return (placeholder === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
