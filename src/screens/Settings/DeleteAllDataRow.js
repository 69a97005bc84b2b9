import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ListRow } from '../../components/ui';
import { colors } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';

export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const { deleteAllData } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    deleteAllData();
  }

  return (
    <>
      <ListRow
        title={t('settings.deleteAll.title')}
        titleColor={colors.lightRed}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('settings.deleteAll.question')}
        message={t('settings.deleteAll.message')}
        confirmTitle={t('settings.deleteAll.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
