import * as fc from 'fast-check';

export const hexArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);

// Text as people type or paste it: accents, emoji sequences, punctuation and line breaks.
export const userTextArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom('a', ' ', '\n', '/', '\\', '.', '%', '&', '#', '"', 'é', '👨‍👩‍👧‍👦', '🇬🇧')
  ),
  maxLength: 90,
  size: 'max'
});

export const sizeArbitrary = fc.record({
  width: fc.integer({ min: 1, max: 16_000 }),
  height: fc.integer({ min: 1, max: 16_000 })
});
