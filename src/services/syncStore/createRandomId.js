const createRandomDigits = () => Math.random().toString(36).slice(2, 10);

/** Returns an id that is unique among one user's devices. It is not a secret. */
export function createRandomId() {
  return `${Date.now().toString(36)}${createRandomDigits()}`;
}
