declare function btoa(binaryText: string): string;

/** A multiple of 3, so that the encoded chunks join without padding, and below the argument limit. */
const CHUNK_BYTE_COUNT = 3 * 4096;

/** Uses only built-in functions: an encoder written in JavaScript blocks Hermes for each megabyte. */
export function encodeBase64(bytes: Uint8Array): string {
  const encodedChunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    encodedChunks.push(btoa(Reflect.apply(String.fromCharCode, null, chunk)));
  }
  return encodedChunks.join('');
}
