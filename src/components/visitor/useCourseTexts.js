import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSetting } from '../../hooks/useSetting';

const SHORT_UNITS = {
  metric: { symbol: 'm', metresPerUnit: 1 },
  imperial: { symbol: 'yd', metresPerUnit: 0.9144 },
};
const SHORT_DISTANCE_STEP = 10;
const SHORT_DISTANCE_LIMIT = 1000;

/** Returns a function that words a course from `getCourse`. */
export function useCourseTexts() {
  const { t } = useTranslation();
  const format = useFormat();
  const { symbol, metresPerUnit } = SHORT_UNITS[useSetting('units')];

  function formatDistance(distanceM) {
    const shortDistance =
      Math.round(distanceM / metresPerUnit / SHORT_DISTANCE_STEP) *
      SHORT_DISTANCE_STEP;
    return shortDistance < SHORT_DISTANCE_LIMIT
      ? `${shortDistance} ${symbol}`
      : format.formatDistance(distanceM);
  }

  return function getCourseTexts({ distanceM, compassPoint }) {
    const distance = formatDistance(distanceM);
    const direction = t(`visitor.compass.${compassPoint}`);
    return { distance, direction, label: `${distance} ${direction}` };
  };
}
