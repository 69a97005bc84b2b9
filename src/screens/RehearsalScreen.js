import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import HeadphoneOff from 'lucide-react-native/icons/headphone-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  CARD_HEIGHT,
  COMPACT_CARD_HEIGHT,
} from '../components/corners/CalledCorner';
import { CornerCard } from '../components/corners/CornerCard';
import { useBlockReason } from '../components/learn/useLearnState';
import { Button, EmptyState, Screen } from '../components/ui';
import { spacing } from '../constants/theme';
import { useRuntime } from '../contexts/RuntimeContext';
import { createRehearsalController } from '../controllers/rehearsalController';
import { PlaybackControls } from './Rehearsal/PlaybackControls';
import { RehearsalMap } from './Rehearsal/RehearsalMap';
import { RehearsalOptions } from './Rehearsal/RehearsalOptions';

const FULL_CARD_MIN_WINDOW = { width: 390, height: 740 };

function Player({ rehearsal }) {
  const { width, height } = useWindowDimensions();
  const drive = useStore(rehearsal.store, state => state.drive);
  const isCompact =
    width < FULL_CARD_MIN_WINDOW.width || height < FULL_CARD_MIN_WINDOW.height;
  const card = <CornerCard drive={drive} isCompact={isCompact} />;
  if (width > height) {
    return (
      <View style={[styles.player, styles.row]}>
        <View style={styles.column}>
          <RehearsalOptions rehearsal={rehearsal} />
          <RehearsalMap drive={drive} />
        </View>
        <View style={styles.column}>
          <View style={styles.column}>{card}</View>
          <PlaybackControls rehearsal={rehearsal} />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.player}>
      <RehearsalOptions rehearsal={rehearsal} />
      <RehearsalMap
        drive={drive}
        overlayHeight={isCompact ? COMPACT_CARD_HEIGHT : CARD_HEIGHT}
      >
        {card}
      </RehearsalMap>
      <PlaybackControls rehearsal={rehearsal} />
    </View>
  );
}

export function RehearsalScreen({ navigation }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [rehearsal] = useState(() => createRehearsalController(runtime));
  const blockReason = useBlockReason();
  useFocusEffect(rehearsal.activate);

  // In a moving car, even a paused card could be read as a real call.
  return (
    <Screen title={t('learn.rehearsal.title')} hasBackButton scrollable={false}>
      {blockReason ? (
        <EmptyState
          icon={HeadphoneOff}
          message={t(`learn.blocked.${blockReason}`)}
        >
          <Button
            title={t('learn.rehearsal.openDrive')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Drive' })}
          />
        </EmptyState>
      ) : (
        <Player rehearsal={rehearsal} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.sm },
});
