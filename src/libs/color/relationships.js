import { convertHsbToHex } from './hsb';

export const RELATIONSHIP_HUE_OFFSETS = {
  complementary: [180],
  analogous: [-30, 30],
  triadic: [120, 240],
  splitComplementary: [150, 210],
  tetradic: [90, 180, 270]
};

/** Returns the colours of `relationship` as `{ hsb, hex }`, with saturation and brightness kept. */
export function getRelatedColors(baseHsb, relationship) {
  return RELATIONSHIP_HUE_OFFSETS[relationship].map((hueOffset) => {
    const hsb = { ...baseHsb, hue: (baseHsb.hue + hueOffset + 360) % 360 };
    return { hsb, hex: convertHsbToHex(hsb) };
  });
}
