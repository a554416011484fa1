import Svg, { Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useTheme';

const VIEW_BOX = { width: 220, height: 170 };
const CARD_ANGLE_DEGREES = 21;

export function SwatchFan({ height }) {
  const colors = useThemeColors();
  return (
    <Svg
      aria-hidden
      width={(height * VIEW_BOX.width) / VIEW_BOX.height}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      {Object.values(BRAND_COLORS).map((fill, index) => (
        <Rect
          key={fill}
          x={85}
          y={4}
          width={50}
          height={150}
          rx={13}
          fill={fill}
          stroke={colors.background}
          strokeWidth={3}
          transform={`rotate(${(index - 2) * CARD_ANGLE_DEGREES} 110 136)`}
        />
      ))}
    </Svg>
  );
}
