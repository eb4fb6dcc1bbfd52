import {NIL, v5} from 'uuid';

/** Returns the version 5 UUID of `name`, which is the same on every device. */
export function createNameBasedId(name) {
  return v5(name, NIL);
}
