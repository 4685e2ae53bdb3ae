import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickBoolean(percentTrue: number): boolean;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const pickInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    pickBoolean: (percentTrue) => pickInteger(1, 100) <= percentTrue,
  };
}
