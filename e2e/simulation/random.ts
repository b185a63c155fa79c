import { SeededRandom } from '../../benchmarks/collection/record-factory';

/** The same sequence of choices for the same seed. */
export class Random extends SeededRandom {
  /** From 0 to `limit` - 1. */
  drawInteger(limit: number): number {
    return this.getInteger(0, limit - 1);
  }

  drawBoolean(truePercent: number): boolean {
    return this.drawInteger(100) < truePercent;
  }

  drawItem<const Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(items.length)];
    if (item === undefined) throw new EmptyChoiceError('items is empty');
    return item;
  }
}

export class EmptyChoiceError extends Error {}
