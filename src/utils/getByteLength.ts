const encoder = new TextEncoder();

/** The UTF-8 size of `text`, which is how Android's AsyncStorage stores it. */
export function getByteLength(text: string): number {
  return encoder.encode(text).length;
}
