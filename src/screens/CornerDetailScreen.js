import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useCorners } from '../components/learn/useLearnState';
import { Button, Screen, SectionHeading } from '../components/ui';
import { sizes, spacing } from '../constants/theme';
import { getNeighbourCorner } from '../engine/learning/cornerGuide';
import { CornerHero } from './CornerDetail/CornerHero';
import { NoteCard } from './CornerDetail/NoteCard';
import { OwnSpeeds } from './CornerDetail/OwnSpeeds';

export function CornerDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const corners = useCorners();
  const corner = corners.find(({ id }) => id === route.params.cornerId);

  function showNeighbour(offset) {
    const { id } = getNeighbourCorner(corners, corner, offset);
    navigation.setParams({ cornerId: id });
  }

  return (
    <Screen
      title={corner.name}
      hasBackButton
      footer={
        <View style={styles.pager}>
          <Button
            title={t('learn.detail.previous')}
            variant="secondary"
            onPress={() => showNeighbour(-1)}
            style={styles.pagerButton}
          />
          <Button
            title={t('learn.detail.next')}
            variant="secondary"
            onPress={() => showNeighbour(1)}
            style={styles.pagerButton}
          />
        </View>
      }
    >
      <Fragment key={corner.id}>
        <CornerHero corner={corner} />
        <NoteCard corner={corner} />
      </Fragment>
      <SectionHeading title={t('learn.detail.speedsHeading')} />
      <OwnSpeeds corner={corner} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', gap: spacing.sm },
  pagerButton: { flex: 1, minHeight: sizes.touchTarget },
});
