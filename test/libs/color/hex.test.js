import * as fc from 'fast-check';
import { convertHexToRgb, formatHex, normalizeHex } from '../../../src/libs/color/hex';

test.each([
  ['abc', '#AABBCC'],
  ['#AbC', '#AABBCC'],
  ['336699', '#336699'],
  ['  #d6a9db\n', '#D6A9DB'],
  ['\u00A0#D6A9DB\uFEFF', '#D6A9DB']
])('normalizeHex converts %j to %s', (text, expected) => {
  expect(normalizeHex(text)).toBe(expected);
});

test.each(['zz1', 'red', 'abcd', '', '#', '##abc', '12345', '#11223344', 'a b c'])(
  'normalizeHex rejects %j',
  (text) => {
    expect(normalizeHex(text)).toBeNull();
  }
);

test('convertHexToRgb inverts formatHex', () => {
  const channel = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(channel, channel, channel, (r, g, b) => {
      expect(convertHexToRgb(formatHex({ r, g, b }))).toEqual({ r, g, b });
    })
  );
});
