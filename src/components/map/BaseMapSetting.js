import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { SwitchRow } from '../ui';

/** Changes the consent to Google's map. A build without a key has no row. */
export function BaseMapSetting() {
  const { t } = useTranslation();
  const { services, settings } = useRuntime();
  const consent = useSetting('baseMapConsent');
  if (!services.map.BaseMap) {
    return null;
  }
  return (
    <SwitchRow
      title={t('map.baseMap.setting')}
      description={t('map.baseMap.disclosure')}
      value={consent === true}
      onValueChange={baseMapConsent => settings.update({ baseMapConsent })}
    />
  );
}
