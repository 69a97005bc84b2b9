import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import Svg, { Path } from 'react-native-svg';
import { LAP_COLORS } from './lapColors';

// The view box is stretched to the card's width, which saves a layout pass.
const VIEW_BOX_WIDTH = 340;
const HEIGHT = 56;
const LINE_WIDTH = 2;

function isKnownSpeed(speedKmh) {
  return speedKmh !== null;
}

/** Both laps' speeds through one section, too short to read on the lap chart. */
export function SpeedSparkline({ speedsKmh, referenceSpeedsKmh }) {
  const knownSpeedsKmh = [...speedsKmh, ...referenceSpeedsKmh].filter(
    isKnownSpeed,
  );
  const scaleX = scaleLinear([0, speedsKmh.length - 1], [0, VIEW_BOX_WIDTH]);
  const scaleY = scaleLinear(
    [Math.min(...knownSpeedsKmh), Math.max(...knownSpeedsKmh)],
    [HEIGHT - LINE_WIDTH, LINE_WIDTH],
  );
  const createPath = line((_, index) => scaleX(index), scaleY)
    .defined(isKnownSpeed)
    .digits(1);
  const lineProps = {
    fill: 'none',
    strokeWidth: LINE_WIDTH,
    strokeLinejoin: 'round',
  };
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path
        {...lineProps}
        d={createPath(referenceSpeedsKmh) ?? ''}
        stroke={LAP_COLORS.reference}
      />
      <Path
        {...lineProps}
        d={createPath(speedsKmh) ?? ''}
        stroke={LAP_COLORS.lap}
      />
    </Svg>
  );
}
