import { createHash } from 'node:crypto';

const BLOCK_BYTES = 4096;

/** Returns `items[index]`, and throws if there is none. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside a list of length ${items.length}`);
  }
  return item;
}

/** A reproducible random source: equal seeds give equal sequences on every platform. */
export class Random {
  readonly #seed: string;
  #blockIndex = 0;
  #block = Buffer.alloc(0);
  #offset = 0;

  constructor(seed: string) {
    this.#seed = seed;
  }

  #readBytes(byteCount: number): Buffer {
    if (this.#offset + byteCount > this.#block.length) {
      this.#block = createHash('shake256', { outputLength: BLOCK_BYTES })
        .update(`${this.#seed}:${this.#blockIndex++}`)
        .digest();
      this.#offset = 0;
    }
    this.#offset += byteCount;
    return this.#block.subarray(this.#offset - byteCount, this.#offset);
  }

  /** Returns a number from `min` up to, but not including, `max`. */
  nextFloat(min = 0, max = 1): number {
    return min + (this.#readBytes(4).readUInt32LE() / 2 ** 32) * (max - min);
  }

  /** Both bounds are included. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  /** Returns a version 4 UUID. */
  nextId(): string {
    return this.#readBytes(15)
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getItem(items, this.nextInteger(0, items.length - 1));
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.nextFloat() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}
