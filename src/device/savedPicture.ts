import { toSaveError } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { RecodeOptions } from '@/domain/ports/photos';

// JPEG's end-of-image marker, and the checksum of PNG's empty last chunk.
const ENDINGS = { jpeg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };

/** The manipulator reports a picture as saved even if the disk filled while it was being written. */
export async function requireWholePicture(
  files: Files,
  path: StoredPath,
  format: RecodeOptions['format'],
) {
  const ending = ENDINGS[format];
  const offset = Math.max(0, ((await files.sizeOf(path)) ?? 0) - ending.length);
  const written = await files.readRange(path, offset, ending.length);
  if (ending.every((byte, at) => written[at] === byte)) return;
  await files.remove(path);
  throw toSaveError(new Error('No space left for the end of the picture'));
}
