import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Slider from '@react-native-community/slider';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText, Button, IconButton } from '../../components/ui';
import { colors, sizes, spacing } from '../../constants/theme';
import { formatLapTime } from '../../utils/format';
import { MS_PER_SECOND } from '../../utils/units';

const SKIP_SEC = 10;
const MAIN_ACTION_BY_STATUS = {
  paused: { icon: Play, titleKey: 'learn.rehearsal.play' },
  playing: { icon: Pause, titleKey: 'learn.rehearsal.pause' },
  finished: { icon: RotateCcw, titleKey: 'learn.rehearsal.replay' },
};

function formatPlaybackTime(timeMs) {
  return formatLapTime(Math.round(timeMs / MS_PER_SECOND) * MS_PER_SECOND, 0);
}

function SeekBar({ rehearsal }) {
  const { t } = useTranslation();
  const positionMs = useStore(rehearsal.store, state => state.positionMs);
  const durationMs = useStore(rehearsal.store, state => state.durationMs);
  // During a drag, playback must not move the thumb.
  const [drag, setDrag] = useState(null);
  const positionText = formatPlaybackTime(drag?.positionMs ?? positionMs);

  function finishDrag(targetMs) {
    setDrag(null);
    rehearsal.seekTo(targetMs);
  }

  return (
    <View style={styles.seekBar}>
      <AppText variant="label" style={styles.time}>
        {positionText}
      </AppText>
      <View style={styles.fill}>
        <Slider
          tapToSeek
          aria-label={t('learn.rehearsal.position')}
          aria-valuemin={0}
          aria-valuemax={durationMs}
          aria-valuenow={Math.round(positionMs)}
          aria-valuetext={positionText}
          maximumValue={durationMs}
          step={MS_PER_SECOND}
          value={drag?.startMs ?? positionMs}
          onSlidingStart={() => setDrag({ startMs: positionMs, positionMs })}
          onValueChange={targetMs =>
            setDrag(current => current && { ...current, positionMs: targetMs })
          }
          onSlidingComplete={finishDrag}
          minimumTrackTintColor={colors.lightBlue}
          maximumTrackTintColor={colors.textFaded}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
      </View>
      <AppText variant="label" style={styles.time}>
        {formatPlaybackTime(durationMs)}
      </AppText>
    </View>
  );
}

export function PlaybackControls({ rehearsal }) {
  const { t } = useTranslation();
  const status = useStore(rehearsal.store, state => state.status);
  const voiceOn = useStore(rehearsal.store, state => state.voiceOn);
  const { icon, titleKey } = MAIN_ACTION_BY_STATUS[status];
  return (
    <View>
      <SeekBar rehearsal={rehearsal} />
      <View style={styles.buttons}>
        <Button
          icon={icon}
          title={t(titleKey)}
          onPress={status === 'playing' ? rehearsal.pause : rehearsal.play}
          style={styles.fill}
        />
        <IconButton
          icon={Rewind}
          label={t('learn.rehearsal.skipBack', { seconds: SKIP_SEC })}
          size={sizes.driveControl}
          onPress={() => rehearsal.seekBy(-SKIP_SEC * MS_PER_SECOND)}
        />
        <IconButton
          icon={FastForward}
          label={t('learn.rehearsal.skipForward', { seconds: SKIP_SEC })}
          size={sizes.driveControl}
          onPress={() => rehearsal.seekBy(SKIP_SEC * MS_PER_SECOND)}
        />
        <IconButton
          icon={voiceOn ? Volume2 : VolumeX}
          label={t(voiceOn ? 'learn.rehearsal.mute' : 'learn.rehearsal.unmute')}
          color={voiceOn ? colors.text : colors.amber}
          size={sizes.driveControl}
          onPress={() => rehearsal.setVoiceOn(!voiceOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  seekBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
  },
  time: { minWidth: spacing.xxl, fontVariant: ['tabular-nums'] },
  slider: { height: sizes.touchTarget },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
