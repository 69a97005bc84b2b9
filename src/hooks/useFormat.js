import { useTranslation } from 'react-i18next';
import { getFormatter } from '../utils/format';
import { useSetting } from './useSetting';

export function useFormat() {
  const { i18n } = useTranslation();
  return getFormatter(i18n.language, useSetting('units'));
}
