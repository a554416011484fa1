import { convertHexToHsb } from '../../../src/libs/color/hsb';
import { getRelatedColors } from '../../../src/libs/color/relationships';

const getRelatedHexColors = (hex, relationship) =>
  getRelatedColors(convertHexToHsb(hex), relationship).map((color) => color.hex);

test.each([
  ['complementary', ['#00FFFF']],
  ['analogous', ['#FF0080', '#FF8000']],
  ['triadic', ['#00FF00', '#0000FF']],
  ['splitComplementary', ['#00FF80', '#0080FF']],
  ['tetradic', ['#80FF00', '#00FFFF', '#8000FF']]
])('the %s colours of #FF0000 are %j', (relationship, expected) => {
  expect(getRelatedHexColors('#FF0000', relationship)).toEqual(expected);
});

test('related colours keep saturation and brightness', () => {
  expect(getRelatedHexColors('#EB7846', 'triadic')).toEqual(['#46EB78', '#7846EB']);
});
