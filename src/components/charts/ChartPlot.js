import { Fragment, memo } from 'react';
import { area, line } from 'd3-shape';
import Svg, { Line, Path, Text } from 'react-native-svg';
import { colors, fonts, spacing } from '../../constants/theme';
import {
  AXIS_FONT_SIZE,
  downsamplePoints,
  layOutSectionLabels,
} from './chartLayout';

const LINE_WIDTH = 1.75;
const FILL_OPACITY = 0.2;
const POINTS_PER_PIXEL = 2;

function hasValue(point) {
  return point.value !== null;
}

function SeriesPaths({ series, scales: { scaleX, scaleY }, width }) {
  const [, lengthM] = scaleX.domain();
  const stepM = lengthM / (width * POINTS_PER_PIXEL);
  const points = downsamplePoints(series.points, stepM);
  const getX = point => scaleX(point.distanceM);
  const getY = point => scaleY(point.value);
  return (
    <>
      {series.isFilled ? (
        <Path
          d={
            area(getX, scaleY(0), getY).defined(hasValue).digits(1)(points) ??
            ''
          }
          fill={series.color}
          fillOpacity={FILL_OPACITY}
        />
      ) : null}
      <Path
        d={line(getX, getY).defined(hasValue).digits(1)(points) ?? ''}
        fill="none"
        stroke={series.color}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
      />
    </>
  );
}

function AxisLabel(textProps) {
  return (
    <Text
      fill={colors.textSecondary}
      fontFamily={fonts.regular}
      fontSize={AXIS_FONT_SIZE}
      {...textProps}
    />
  );
}

function Plot({ series, scales, startDistM, tickLabels, width, height }) {
  const { scaleX, scaleY, valueTicks } = scales;
  const [left, right] = scaleX.range();
  const [bottom, top] = scaleY.range();
  const sectionLabels =
    startDistM === undefined ? [] : layOutSectionLabels(scaleX, startDistM);
  return (
    <Svg width={width} height={height}>
      {valueTicks.map((value, index) => (
        <Fragment key={value}>
          <Line
            x1={left}
            x2={right}
            y1={scaleY(value)}
            y2={scaleY(value)}
            stroke={value === 0 ? colors.grey : colors.hairline}
          />
          <AxisLabel
            x={left - spacing.xs}
            y={scaleY(value) + AXIS_FONT_SIZE / 3}
            textAnchor="end"
          >
            {tickLabels[index]}
          </AxisLabel>
        </Fragment>
      ))}
      {sectionLabels.map(({ name, x, tickX }) => (
        <Fragment key={name}>
          <Line
            x1={tickX}
            x2={tickX}
            y1={top}
            y2={bottom + spacing.xs}
            stroke={colors.hairline}
          />
          <AxisLabel x={x} y={height - spacing.xs} textAnchor="middle">
            {name}
          </AxisLabel>
        </Fragment>
      ))}
      {series.map(entry => (
        <SeriesPaths
          key={entry.id}
          series={entry}
          scales={scales}
          width={width}
        />
      ))}
    </Svg>
  );
}

/** The axes and series. Memoised, so that scrubbing redraws only the cursor. */
export const ChartPlot = memo(
  Plot,
  (previous, next) =>
    previous.scales === next.scales &&
    previous.startDistM === next.startDistM &&
    previous.tickLabels.join() === next.tickLabels.join(),
);
