import { AppText } from './AppText';

// At a larger scale, the panels over the map would hide the road ahead.
const MAX_FONT_SCALE = 1.2;

/** One line of text in a panel that is read while driving. */
export function InstrumentText(textProps) {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
