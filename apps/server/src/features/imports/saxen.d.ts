// The package has no types. These are the parts of its API that are used here.
declare module 'saxen' {
  export class Parser {
    on(event: 'openTag' | 'closeTag' | 'error', listener: () => void): this;
    parse(xml: string): unknown;
  }
}
