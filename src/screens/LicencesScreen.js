import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import licences from '../assets/licences.json';
import { ListRow, Screen } from '../components/ui';
import { spacing } from '../constants/theme';

export function LicencesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.licences.title')} hasBackButton scrollable={false}>
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, licence } }) => (
          <View style={styles.item}>
            <ListRow
              title={name}
              description={licence}
              onPress={() => navigation.navigate('Licence', { name })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
