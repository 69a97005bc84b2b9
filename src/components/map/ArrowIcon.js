import Svg, { Circle, Path } from 'react-native-svg';
import { mapColors, mapSizes } from '../../constants/mapTheme';
import { ARROW_OUTLINE_WIDTH, ARROW_PATH } from './arrowShape';

const RADIUS = mapSizes.arrow / 2;

export function ArrowIcon() {
  return (
    <Svg width={mapSizes.arrow} height={mapSizes.arrow}>
      <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={mapColors.arrowHalo} />
      <Path
        d={ARROW_PATH}
        fill={mapColors.arrow}
        stroke={mapColors.ground}
        strokeWidth={ARROW_OUTLINE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
