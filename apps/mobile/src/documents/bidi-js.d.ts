declare module 'bidi-js' {
  interface EmbeddingLevels {
    levels: Uint8Array;
  }

  export default function bidiFactory(): {
    getEmbeddingLevels(text: string, direction: 'rtl' | 'ltr'): EmbeddingLevels;
    /** The whole text, with the letters from `start` to `end` inclusive in visual order. */
    getReorderedString(text: string, levels: EmbeddingLevels, start: number, end: number): string;
  };
}
