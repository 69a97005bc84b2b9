import { StyleSheet, View } from 'react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { colors, sizes, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { RacingLineIcon, RacingLineOffIcon } from './RacingLineIcon';
import { SessionButton } from './SessionButton';

function MuteButton() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const isVoiceOn = useSetting('voiceOn');
  return (
    <IconButton
      icon={isVoiceOn ? Volume2 : VolumeX}
      label={t(isVoiceOn ? 'drive.controls.mute' : 'drive.controls.unmute')}
      color={isVoiceOn ? colors.text : colors.textOnGrade}
      size={sizes.driveControl}
      onPress={() => settings.update({ voiceOn: !isVoiceOn })}
      style={!isVoiceOn && styles.muted}
    />
  );
}

export function DriveControls({ mapControls }) {
  const { t } = useTranslation();
  const { showRacingLine, toggleRacingLine, isPanned, recenterMap } =
    mapControls;
  return (
    <View style={styles.row}>
      <SessionButton style={styles.sessionButton} />
      <MuteButton />
      <IconButton
        icon={showRacingLine ? RacingLineIcon : RacingLineOffIcon}
        label={t(
          showRacingLine
            ? 'drive.controls.hideRacingLine'
            : 'drive.controls.showRacingLine',
        )}
        size={sizes.driveControl}
        onPress={toggleRacingLine}
      />
      <IconButton
        icon={LocateFixed}
        label={t('drive.controls.recenter')}
        size={sizes.driveControl}
        onPress={recenterMap}
        style={isPanned && styles.highlighted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sessionButton: { flex: 1, paddingHorizontal: spacing.sm },
  muted: { backgroundColor: colors.amber },
  highlighted: { backgroundColor: colors.blue },
});
