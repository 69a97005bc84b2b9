import { memo, useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import {
  getLineStyles,
  getStartLinePoints,
} from '../../components/map/lineStyles';
import { colors } from '../../constants/theme';
import { getTrackGeometry, toLatLon, track } from '../../track';
import { toCoordinate } from './googleCamera';

// Each segment of a trace is one native style span.
const MAX_TRACE_SEGMENT_COUNT = 2000;
const HIDDEN_STYLE = { color: colors.transparent, widthPt: 0 };

// iOS keeps the old line for empty coordinates, and Android crashes when
// `strokeColors` is removed.
const EMPTY_TRACE = {
  coordinates: [track.startLine.a, track.startLine.b].map(toCoordinate),
  strokeColors: [colors.transparent],
};

function closeLoop(positions) {
  return [...positions, positions[0]].map(toCoordinate);
}

let bundledLines = null;

function getBundledLines() {
  bundledLines ??= {
    centreline: closeLoop(getTrackGeometry().centreline),
    racingLine: closeLoop(getTrackGeometry().racingLine),
  };
  return bundledLines;
}

function createTraceLine(trace) {
  if (!trace || trace.length < 2) {
    return EMPTY_TRACE;
  }
  const lastIndex = trace.length - 1;
  const stride = Math.ceil(lastIndex / MAX_TRACE_SEGMENT_COUNT);
  const points = trace.filter(
    (_, index) => index % stride === 0 || index === lastIndex,
  );
  return {
    coordinates: points.map(toCoordinate),
    strokeColors: points.slice(0, -1).map(({ color }) => color),
  };
}

export const GoogleLines = memo(function GoogleLinesView({
  zoom,
  showRacingLine,
  trace,
}) {
  const { centreline, racingLine } = getBundledLines();
  const traceLine = useMemo(() => createTraceLine(trace), [trace]);
  const lineStyles = getLineStyles(zoom, {
    showRacingLine,
    hasTrace: traceLine !== EMPTY_TRACE,
  });
  const startLine = getStartLinePoints(zoom, lineStyles.outline.widthPt)
    .map(toLatLon)
    .map(toCoordinate);

  return [
    { id: 'outline', coordinates: centreline },
    { id: 'asphalt', coordinates: centreline },
    { id: 'startLine', coordinates: startLine, lineCap: 'butt' },
    { id: 'racingLine', coordinates: racingLine },
    { id: 'trace', ...traceLine },
  ].map(({ id, ...lineProps }, index) => {
    const { color, widthPt } = lineStyles[id] ?? HIDDEN_STYLE;
    return (
      <Polyline
        key={id}
        {...lineProps}
        testID={`map-${id}`}
        strokeColor={color}
        strokeWidth={widthPt}
        zIndex={index}
      />
    );
  });
});
