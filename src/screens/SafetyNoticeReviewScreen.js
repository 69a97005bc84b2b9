import { useTranslation } from 'react-i18next';
import { Screen } from '../components/ui';
import { NoticeContent } from './SafetyNotice/NoticeContent';

export function SafetyNoticeReviewScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasBackButton title={t('onboarding.notice.title')} tabIndex={0}>
      <NoticeContent />
    </Screen>
  );
}
