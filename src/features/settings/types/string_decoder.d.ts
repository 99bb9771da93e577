/** The npm package has no types. The slash selects it over Node's module of the same name. */
declare module 'string_decoder/' {
  export class StringDecoder {
    constructor(encoding: 'utf8');
    write(chunk: Uint8Array): string;
    end(): string;
  }
}
