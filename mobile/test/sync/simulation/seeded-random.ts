import { hash } from 'node:crypto';

/** The same seed always gives the same sequence. */
export class SeededRandom {
  private readonly seed: number;
  private drawCount = 0;

  constructor(seed: number) {
    this.seed = seed;
  }

  /** Returns an integer from 0 to `limit - 1`. */
  getInteger(limit: number) {
    return this.getBytes().readUInt32BE() % limit;
  }

  /** Returns undefined if `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(items.length)];
  }

  /** Returns a text that no other call returns, so that a value identifies its edit. */
  createText() {
    return `text ${this.drawCount++}`;
  }

  createUuid() {
    return this.getBytes()
      .toString('hex', 0, 16)
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  private getBytes() {
    return hash('sha256', `${this.seed}/${this.drawCount++}`, 'buffer');
  }
}
