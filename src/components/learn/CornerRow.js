import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { colors, sizes, spacing } from '../../constants/theme';
import { getLapDistance } from '../../engine/learning/cornerGuide';
import { useFormat } from '../../hooks/useFormat';
import { CornerBadge } from '../corners/CornerBadge';
import { AppText, ListRow } from '../ui';

/** A row that opens the page of `corner`. */
export function CornerRow({ corner, title, description, style }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const navigation = useNavigation();
  const distance = formatDistance(getLapDistance(corner));
  return (
    <ListRow
      title={title}
      description={description}
      leading={
        <CornerBadge direction={corner.direction} severity={corner.severity} />
      }
      trailing={
        <>
          <View style={styles.details}>
            <AppText variant="caption">{distance}</AppText>
            {corner.hasOwnNote ? (
              <AppText variant="label" color={colors.lightBlue}>
                {t('learn.ownNote.title')}
              </AppText>
            ) : null}
          </View>
          <ChevronRight color={colors.grey} size={sizes.icon} />
        </>
      }
      onPress={() =>
        navigation.navigate('CornerDetail', { cornerId: corner.id })
      }
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  details: { alignItems: 'flex-end', maxWidth: '35%' },
});
