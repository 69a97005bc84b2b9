import { useTranslation } from 'react-i18next';
import { BaseMapSetting } from '../components/map/BaseMapSetting';
import { BackupSettings } from '../components/transfer/BackupSettings';
import { ListRow, Screen, SectionHeading } from '../components/ui';
import { useFormat } from '../hooks/useFormat';
import { LEAD_IN_RANGE_MS, LEAD_RANGE_SEC } from '../storage/settingsSchema';
import { MS_PER_SECOND } from '../utils/units';
import { ChoiceSetting } from './Settings/ChoiceSetting';
import { DeleteAllDataRow } from './Settings/DeleteAllDataRow';
import { SliderSetting } from './Settings/SliderSetting';
import { SoundCheckRow } from './Settings/SoundCheckRow';
import { SwitchSetting } from './Settings/SwitchSetting';

const LEAD_STEP_SEC = 1;
const LEAD_IN_STEP_MS = 100;

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { localeTag } = useFormat();

  function formatSeconds(seconds) {
    return t('settings.seconds', { value: seconds.toLocaleString(localeTag) });
  }

  function formatLeadIn(leadInMs) {
    return leadInMs === 0
      ? t('settings.off')
      : formatSeconds(leadInMs / MS_PER_SECOND);
  }

  return (
    <Screen title={t('common.tabs.settings')}>
      <SectionHeading title={t('settings.sections.voice')} />
      <SwitchSetting name="voiceOn" />
      <SliderSetting
        name="leadSec"
        range={LEAD_RANGE_SEC}
        step={LEAD_STEP_SEC}
        formatValue={formatSeconds}
      />
      <ChoiceSetting name="detail" values={['basic', 'full']} />
      <SwitchSetting name="volumeBoost" />
      <SliderSetting
        name="leadInMs"
        range={LEAD_IN_RANGE_MS}
        step={LEAD_IN_STEP_MS}
        formatValue={formatLeadIn}
      />
      <SoundCheckRow />

      <SectionHeading title={t('settings.sections.drive')} />
      <ChoiceSetting name="lapTimes" values={['shown', 'hidden', 'off']} />
      <ChoiceSetting name="orientation" values={['heading', 'north']} />
      <SwitchSetting name="racingLineDefault" />
      <BaseMapSetting />
      <SwitchSetting name="keepAwake" />

      <SectionHeading title={t('settings.sections.general')} />
      <ChoiceSetting name="units" values={['metric', 'imperial']} />
      <ChoiceSetting name="language" values={['system', 'en', 'de']} />
      <ListRow
        title={t('settings.showDisclaimer')}
        onPress={() => navigation.navigate('SafetyNoticeReview')}
      />
      <ListRow
        title={t('settings.about')}
        onPress={() => navigation.navigate('About')}
      />

      <SectionHeading title={t('settings.sections.data')} />
      <BackupSettings />
      <DeleteAllDataRow />
    </Screen>
  );
}
