// What the Hermes in React Native has and version 0.12, the last one published on npm, lacks.

Object.defineProperty(Array.prototype, 'at', {
  value(this: unknown[], index: number): unknown {
    return this[index < 0 ? this.length + index : index];
  },
});

/** The engine encodes only ASCII stream ids. */
class AsciiEncoder {
  encode(text: string): Uint8Array {
    return Uint8Array.from(text, (character) => character.charCodeAt(0));
  }
}

Object.assign(globalThis, { TextEncoder: AsciiEncoder });
