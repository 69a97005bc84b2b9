import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { CARD_SIZE } from './LapCard';

/** Scales the card to fit. The transform is outside the view that is captured. */
export function CardPreview({ children }) {
  const [scale, setScale] = useState(1);

  function handleLayout({ nativeEvent: { layout } }) {
    setScale(
      Math.min(
        1,
        layout.width / CARD_SIZE.width,
        layout.height / CARD_SIZE.height,
      ),
    );
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={[styles.frame, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  frame: { ...CARD_SIZE, overflow: 'hidden', borderRadius: radii.xl },
});
