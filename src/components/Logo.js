import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_COLORS, THEME_COLORS } from '../constants/theme';

/** The shapes of assets/logo.svg. */
export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="4 2 94 94">
      <Path d="M8 44H48V84A40 40 0 0 1 8 44Z" fill={BRAND_COLORS.green} />
      <Path d="M48 44H84A36 40 0 0 1 48 84Z" fill={BRAND_COLORS.yellow} />
      <Path d="M48 44H84A36 40 0 0 1 80 62H48Z" fill={BRAND_COLORS.violet} />
      <Path d="M48 44V34A18 18 0 0 1 84 34V44Z" fill={BRAND_COLORS.coral} />
      <Path d="M26 44H48V66A22 22 0 0 1 26 44Z" fill={BRAND_COLORS.blue} />
      <Path d="M84 29L95 36L84 42Z" fill={BRAND_COLORS.yellow} />
      <Circle cx={72} cy={32} r={3} fill={THEME_COLORS.light.text} />
    </Svg>
  );
}
