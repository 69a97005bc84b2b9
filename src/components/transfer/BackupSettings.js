import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui';

export function BackupSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('transfer.backup.action')}
      description={t('transfer.backup.description')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
