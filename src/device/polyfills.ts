import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's decoder knows only UTF-8, and the PDF libraries ask for Latin-1 and UTF-16, some of them
// while they load. So the entry imports this file before any other.
Object.assign(globalThis, { TextDecoder });
