import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// unzipit reads it from the global scope when evaluated, and Hermes has none.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, {TextDecoder});
}
