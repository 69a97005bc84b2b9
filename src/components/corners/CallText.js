import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { clamp } from '../../utils/math';
import { InstrumentText } from '../ui';
import { formatCall } from './cornerText';

const MIN_FONT_SIZE = 32;
const MAX_FONT_SIZE = 46;
const LINE_HEIGHT = 52;
// Widths in Inter ExtraBold: an average capital, and a space with a digit.
const LETTER_WIDTH_EM = 0.68;
const GRADE_WIDTH_EM = 0.65;

/** The direction and grade of `corner`, smaller only on a very narrow phone. */
export function CallText({ corner }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(Infinity);
  // The longer direction sets the size, so that it is the same for every call.
  const widthEm =
    t('notes.directions.R').length * LETTER_WIDTH_EM + GRADE_WIDTH_EM;
  const fontSize = clamp(
    Math.floor(width / widthEm),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <InstrumentText
        variant="figureLarge"
        allowFontScaling={false}
        style={[styles.call, { fontSize }]}
      >
        {formatCall(t, corner)}
      </InstrumentText>
    </View>
  );
}

const styles = StyleSheet.create({
  call: { lineHeight: LINE_HEIGHT, textTransform: 'uppercase' },
});
