/** The position arrow pointing north, in a square of `mapSizes.arrow`. */
export const ARROW_PATH = 'M26 9 L38.5 40 L26 33 L13.5 40 Z';
export const ARROW_OUTLINE_WIDTH = 1.5;
