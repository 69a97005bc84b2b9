import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, gradeColors, radii, sizes } from '../../constants/theme';
import { ARROW_VIEW_BOX_SIZE, createArrowPath } from './arrowPath';

const VIEW_BOX = `0 0 ${ARROW_VIEW_BOX_SIZE} ${ARROW_VIEW_BOX_SIZE}`;
const STROKE_WIDTH = 6;

/**
 * A corner's arrow on its grade colour. Screen readers skip it, so show the
 * direction and the grade as text beside it.
 */
export function CornerBadge({ direction, severity, size = sizes.touchTarget }) {
  const arrowPath = useMemo(
    () => createArrowPath(direction, severity),
    [direction, severity],
  );
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Rect
          width={ARROW_VIEW_BOX_SIZE}
          height={ARROW_VIEW_BOX_SIZE}
          rx={radii.lg}
          fill={gradeColors[severity]}
        />
        <Path
          d={arrowPath}
          fill="none"
          stroke={colors.textOnGrade}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
