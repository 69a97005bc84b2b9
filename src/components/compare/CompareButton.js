import { useNavigation } from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useTranslation } from 'react-i18next';
import { useSessions } from '../../hooks/useSessions';
import { Button } from '../ui';
import { findDefaultReference } from './lapSelectors';

export function CompareButton({ lap }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const referenceLap = findDefaultReference(
    useSessions(state => state.sessions),
    lap,
  );
  if (!referenceLap) {
    return null;
  }
  return (
    <Button
      title={t('compare.open')}
      icon={GitCompareArrows}
      onPress={() =>
        navigation.navigate('Compare', {
          lapId: lap.id,
          referenceLapId: referenceLap.id,
        })
      }
    />
  );
}
