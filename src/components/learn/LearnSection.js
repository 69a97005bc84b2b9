import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../constants/theme';
import { AppText, Card, SectionHeading } from '../ui';

const ROUTE_BY_CARD = {
  guide: 'CornerGuide',
  rehearsal: 'Rehearsal',
  quiz: 'Quiz',
};

export function LearnSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t('learn.heading')} />
      <View style={styles.row}>
        {Object.entries(ROUTE_BY_CARD).map(([cardName, routeName]) => (
          <Card
            key={cardName}
            onPress={() => navigation.navigate(routeName)}
            style={styles.card}
          >
            <AppText variant="subheading">
              {t(`learn.cards.${cardName}.title`)}
            </AppText>
            <AppText variant="caption">
              {t(`learn.cards.${cardName}.description`)}
            </AppText>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // With large text, a card takes its own row instead of breaking a word.
  card: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.md },
});
