import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, gradeColors, radii, spacing } from '../../constants/theme';
import {
  createApproachShape,
  createCircuitShape,
  createCornerShape,
} from './stretchShape';

// The longer side of a drawing, in the units of the lengths below.
const DRAWING_UNIT_COUNT = 125;
const EDGE_WIDTH = 9.4;
const ASPHALT_WIDTH = 7.4;
const INSET_LINE_WIDTH = 3;
const MARKER_RADIUS = 9;
const MARKER_STROKE_WIDTH = 1.7;
const ARROW_PATH = 'M0 -5.5L4.2 4.5L0 2.4L-4.2 4.5Z';
const QUESTION_MARK_PATH =
  'M-2.7 -2.2A2.7 2.7 0 1 1 1.3 0.1Q0 0.8 0 2M0 4.9v0.1';

const INSET_SIZE = 96;

function Stroke({ path, color, width }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Marker({ point, scale, rotationDeg = 0, color, children }) {
  return (
    <G
      transform={`translate(${point.x} ${point.y}) rotate(${rotationDeg}) scale(${scale})`}
    >
      <Circle r={MARKER_RADIUS} fill={color} />
      {children}
    </G>
  );
}

function ShapeDrawing({ shape, highlightColor, hasQuestionMark }) {
  const scale = shape.size / DRAWING_UNIT_COUNT;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={shape.viewBox}
      style={StyleSheet.absoluteFill}
    >
      <Stroke
        path={shape.trackPath}
        color={colors.text}
        width={EDGE_WIDTH * scale}
      />
      <Stroke
        path={shape.trackPath}
        color={colors.asphalt}
        width={ASPHALT_WIDTH * scale}
      />
      {shape.cornerPath ? (
        <Stroke
          path={shape.cornerPath}
          color={highlightColor}
          width={ASPHALT_WIDTH * scale}
        />
      ) : null}
      <Marker
        point={shape.start}
        scale={scale}
        rotationDeg={shape.startHeadingDeg}
        color={colors.blue}
      >
        <Path d={ARROW_PATH} fill={colors.text} />
      </Marker>
      {hasQuestionMark ? (
        <Marker point={shape.end} scale={scale} color={colors.text}>
          <Stroke
            path={QUESTION_MARK_PATH}
            color={colors.page}
            width={MARKER_STROKE_WIDTH}
          />
        </Marker>
      ) : null}
    </Svg>
  );
}

function CircuitInset({ corner }) {
  const { viewBox, size, trackPath, start } = createCircuitShape(corner);
  const scale = size / DRAWING_UNIT_COUNT;
  return (
    <Svg width={INSET_SIZE} height={INSET_SIZE} viewBox={viewBox}>
      <Stroke
        path={trackPath}
        color={colors.grey}
        width={INSET_LINE_WIDTH * scale}
      />
      <Marker
        point={start}
        scale={scale}
        color={gradeColors[corner.severity]}
      />
    </Svg>
  );
}

/** Draws only a stretch, since the circuit map would show what lies ahead. */
export function QuestionPicture({ question, isAnswered }) {
  const { t } = useTranslation();
  const { kind, corner, previousCorner } = question;
  const isCornerShown = isAnswered || kind === 'name';
  const shape = isCornerShown
    ? createCornerShape(corner)
    : createApproachShape(corner, kind === 'next' ? previousCorner : null);
  const { severity } = isCornerShown ? corner : previousCorner;
  const label = isAnswered
    ? t('learn.quiz.pictures.answer', { name: corner.name })
    : t(`learn.quiz.pictures.${kind}`);
  return (
    <View accessible role="img" aria-label={label} style={styles.picture}>
      <View style={styles.drawing}>
        <ShapeDrawing
          shape={shape}
          highlightColor={gradeColors[severity]}
          hasQuestionMark={!isCornerShown}
        />
      </View>
      {isCornerShown ? <CircuitInset corner={corner} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: INSET_SIZE + 2 * spacing.xl,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.panel,
  },
  drawing: { flex: 1 },
});
