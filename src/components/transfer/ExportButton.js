import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

/** Opens the export choices for `lap`, or without one for all of `session`. */
export function ExportButton({ session, lap }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Share}
      label={t(
        lap ? 'transfer.export.lapAction' : 'transfer.export.sessionAction',
      )}
      onPress={() =>
        navigation.navigate('Export', { sessionId: session.id, lapId: lap?.id })
      }
    />
  );
}
