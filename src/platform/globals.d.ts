// Globals of Hermes and React Native that their type definitions lack.

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

declare const performance: { now(): number };
