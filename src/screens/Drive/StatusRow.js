import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/trackInfo/StatusChip';
import { Button } from '../../components/ui';
import { sizes, spacing } from '../../constants/theme';
import { selectIsDrivingOnCircuit } from '../../controllers/driveSelectors';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { PositionChips } from './PositionChips';
import { useDriveState } from './useDriveState';

/** The chips and the Help button at the top of the map. */
export function StatusRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGranted = useLocationStatus() === 'granted';
  const isDriving = useDriveState(selectIsDrivingOnCircuit);
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.chips}>
        <View style={isDriving && styles.ignoreTouches}>
          <StatusChip />
        </View>
        {isGranted ? <PositionChips /> : null}
      </View>
      <Button
        title={t('drive.controls.help')}
        variant="danger"
        style={styles.helpButton}
        onPress={() => navigation.navigate('Help')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  // A stray touch must not replace the corner card with another tab.
  ignoreTouches: { pointerEvents: 'none' },
  helpButton: { minWidth: sizes.driveControl, paddingHorizontal: spacing.sm },
});
