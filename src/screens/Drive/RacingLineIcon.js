import Svg, { Path } from 'react-native-svg';

const LINE_PATH = 'M4 20C16 20 8 4 20 4';
const STRIKE_PATH = 'M5 5L19 19';

function StrokeIcon({ path, color, size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function RacingLineIcon(props) {
  return <StrokeIcon {...props} path={LINE_PATH} />;
}

export function RacingLineOffIcon(props) {
  return <StrokeIcon {...props} path={LINE_PATH + STRIKE_PATH} />;
}
