import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {
  ReadableStream,
  TransformStream,
  WritableStream,
} from 'web-streams-polyfill';

// zip.js reads these from the global scope, and Hermes has none of them.
Object.assign(globalThis, {
  ReadableStream,
  TextDecoder,
  TransformStream,
  WritableStream,
});
