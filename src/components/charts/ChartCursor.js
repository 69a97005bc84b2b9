import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { getValueAt, PLOT_INSETS } from './chartLayout';

const DOT_SIZE = 12;

export function ChartCursor({ series, scales: { scaleX, scaleY }, cursorM }) {
  const position = { transform: [{ translateX: scaleX(cursorM) }] };
  return (
    <View style={[styles.cursor, position]}>
      <View style={styles.line} />
      {series.map(({ id, color, points }) => {
        const value = getValueAt(points, cursorM);
        return value === null ? null : (
          <View
            key={id}
            style={[styles.dot, { top: scaleY(value), backgroundColor: color }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  line: {
    flex: 1,
    width: 1,
    marginTop: PLOT_INSETS.top,
    marginBottom: PLOT_INSETS.bottom,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
});
