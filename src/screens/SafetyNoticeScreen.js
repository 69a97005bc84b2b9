import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../components/ui';
import { useRuntime } from '../contexts/RuntimeContext';
import { NoticeContent } from './SafetyNotice/NoticeContent';

export function SafetyNoticeScreen() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  return (
    <Screen
      title={t('onboarding.notice.title')}
      tabIndex={0}
      footer={
        <Button
          title={t('onboarding.notice.accept')}
          onPress={settings.acceptDisclaimer}
        />
      }
    >
      <NoticeContent />
    </Screen>
  );
}
