import { mapColors } from '../../constants/mapTheme';
import { colors } from '../../constants/theme';

function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHidingRule(featureType, elementType) {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

export const DARK_STYLE = [
  createColorRule('all', 'geometry', mapColors.ground),
  createColorRule('all', 'labels.text.fill', colors.grey),
  createColorRule('all', 'labels.text.stroke', mapColors.ground),
  createColorRule('poi.park', 'geometry', mapColors.forest),
  createColorRule('water', 'geometry', mapColors.water),
  createColorRule('road', 'geometry', mapColors.road),
  createColorRule('road.arterial', 'geometry', mapColors.mainRoad),
  createColorRule('road.highway', 'geometry', mapColors.mainRoad),
  createHidingRule('all', 'labels.icon'),
  createHidingRule('poi', 'labels'),
  createHidingRule('transit', 'all'),
];
