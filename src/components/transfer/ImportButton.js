import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

export function ImportButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Download}
      label={t('transfer.import.action')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
