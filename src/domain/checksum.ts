const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The 32-bit FNV-1a hash of the UTF-16 code units of `text`. It detects damage, not tampering. */
export function computeChecksum(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    // eslint-disable-next-line no-bitwise -- FNV-1a is defined by this XOR.
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash.toString(16);
}
