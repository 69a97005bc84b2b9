import { colors } from './theme';

// Lines are opaque: translucent ones would darken where tiles overlap.
export const mapColors = {
  ground: colors.panel,
  forest: '#121816',
  water: '#101b2e',
  road: colors.control,
  mainRoad: '#3a3d47',
  trackEdge: colors.text,
  asphalt: colors.asphalt,
  racingLine: colors.lightBlue,
  arrow: colors.text,
  arrowHalo: 'rgba(39, 77, 211, 0.45)',
};

export const mapSizes = {
  arrow: 52,
  cornerPillWidth: 36,
  cornerPillHeight: 26,
  placePin: 28,
  placeIcon: 16,
  markerDot: 20,
  markerBorder: 3,
  captionWidth: 160,
  creditFont: 10,
};
