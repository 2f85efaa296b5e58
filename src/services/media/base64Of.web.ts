const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const PADDING = '='.charCodeAt(0);

/** base64-js makes a string for every three bytes, and over one large file V8's heap grows by 60 MB. */
export function base64Of(bytes: Uint8Array): string {
  const text = new Uint8Array(Math.ceil(bytes.length / 3) * 4).fill(PADDING);
  for (let digit = 0, bit = 0; bit < bytes.length * 8; digit++, bit += 6) {
    const pair = ((bytes[bit >> 3] ?? 0) << 8) | (bytes[(bit >> 3) + 1] ?? 0);
    text[digit] = DIGITS.charCodeAt((pair >> (10 - (bit & 7))) & 63);
  }
  return new TextDecoder().decode(text);
}
