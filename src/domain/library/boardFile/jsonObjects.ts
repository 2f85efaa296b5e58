const codeOf = (sign: string) => sign.charCodeAt(0);
const OPEN = codeOf('{');
const CLOSE = codeOf('}');
const QUOTE = codeOf('"');
const ESCAPE = codeOf('\\');

/** The position after the brace that closes the object at `start`. */
function endOfObject(bytes: Uint8Array, start: number, maxBytes: number): number {
  const limit = Math.min(bytes.length, start + maxBytes);
  let depth = 0;
  let inText = false;
  for (let at = start; at < limit; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) inText = !inText;
    else if (inText) at += byte === ESCAPE ? 1 : 0;
    else if (byte === OPEN) depth++;
    else if (byte === CLOSE && --depth === 0) return at + 1;
  }
  throw new SyntaxError('An object is unfinished or too large.');
}

/**
 * Parses a JSON array of objects one at a time. Parsed whole, nested lists of points take many
 * times the memory of their text, and a crafted file far more.
 */
export function* jsonObjects(bytes: Uint8Array, maxBytes: number): Generator<unknown> {
  const decoder = new TextDecoder();
  let at = 0;
  const readTo = (end: number) => {
    if (end - at > maxBytes) throw new SyntaxError('Too much lies between two objects.');
    const text = decoder.decode(bytes.subarray(at, end));
    at = end;
    return text;
  };
  const expectSigns = (signs: string, end: number) => {
    if (readTo(end).replace(/\s+/g, '') !== signs) throw new SyntaxError(`Expected ${signs}`);
  };

  for (let start = bytes.indexOf(OPEN); start >= 0; start = bytes.indexOf(OPEN, at)) {
    expectSigns(at === 0 ? '[' : ',', start);
    yield JSON.parse(readTo(endOfObject(bytes, start, maxBytes)));
  }
  expectSigns(at === 0 ? '[]' : ']', bytes.length);
}
