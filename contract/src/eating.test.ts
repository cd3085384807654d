import { expect, it } from 'vitest';
import { speaksOfEating } from './eating';

it.each([
  'Can we EAT these?',
  'Edible when young',
  'My toddler ate one',
  'Poisonous!',
  'Good cooked',
])('"%s" speaks of eating', (text) => expect(speaksOfEating(text)).toBe(true));

it.each(['A Great Egret, late', 'Feathers in the heat', 'A Barn Swallow'])(
  '"%s" does not',
  (text) => expect(speaksOfEating(text)).toBe(false),
);
