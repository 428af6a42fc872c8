const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

/** The checksum of PNG and ZIP. Pass the last result to go on with the bytes that follow. */
export function crc32(bytes: Uint8Array, soFar = 0): number {
  const table = TABLE;
  let crc = ~soFar;
  for (let index = 0, count = bytes.length; index < count; index++) {
    crc = table[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
