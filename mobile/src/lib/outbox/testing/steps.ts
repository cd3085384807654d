import fc from 'fast-check';

const pick = fc.nat(99);
const step = <Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields = {} as { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => ({ weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })) });

/** What a person, their other device, the network and the phone may do next. */
export const scripts = fc.array(
  fc.oneof(
    step(4, 'post', { photos: fc.nat(2) }),
    step(2, 'comment', { photos: fc.nat(1) }),
    step(2, 'like', { liked: fc.boolean() }),
    step(7, 'edit', {
      pick,
      of: fc.constantFrom('queued', 'published'),
      photos: fc.nat(1),
      upTo: fc.constantFrom('opening', 'typing', 'saving', 'saving'),
    }),
    step(2, 'save edit', { pick }),
    step(1, 'abandon edit', { pick }),
    step(2, 'discard', { pick }),
    step(2, 'retry', { pick }),
    step(3, 'edit elsewhere', { pick }),
    step(1, 'delete elsewhere', { pick }),
    step(16, 'answer', { pick, fate: fc.constant('pass' as const) }),
    step(8, 'answer', {
      pick,
      fate: fc.constantFrom('drop', 'lose reply', 'lose reply', 'error 503', 'login page'),
    }),
    step(4, 'wait', { seconds: fc.constantFrom(1, 5, 30, 120) }),
    step(1, 'connection', { isOnline: fc.boolean() }),
    step(2, 'restart'),
    step(1, 'die', { afterWrites: fc.integer({ min: 1, max: 5 }) }),
    step(1, 'fill disk'),
    step(1, 'expire token'),
    step(1, 'sign in', { who: fc.nat(1) }),
    step(1, 'sign out'),
    step(1, 'sweep'),
    step(3, 'read stream'),
  ),
  { minLength: 20, maxLength: 70, size: 'max' },
);

export type Step = typeof scripts extends fc.Arbitrary<(infer Each)[]> ? Each : never;

/** The item that a step's `pick` stands for. */
export const choose = <Item>(items: Item[], at: number): Item | undefined =>
  items[at % items.length];
