import { useState } from 'react';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow } from '../../components/ui';
import { colors, sizes } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectIsDrivingOnCircuit } from '../../controllers/driveSelectors';
import { playSoundCheck } from '../../controllers/soundCheck';
import { useLiveStore } from '../../hooks/useLiveStore';
import { useSetting } from '../../hooks/useSetting';

function getUnavailableReason({ isDriving, isVoiceOn }) {
  if (isDriving) {
    return 'driving';
  }
  return isVoiceOn ? null : 'muted';
}

export function SoundCheckRow() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [status, setStatus] = useState('ready');
  const isDriving = useLiveStore(runtime.drive.store, selectIsDrivingOnCircuit);
  const isVoiceOn = useSetting('voiceOn');
  const unavailableReason = getUnavailableReason({ isDriving, isVoiceOn });

  async function handlePress() {
    setStatus('playing');
    const result = await playSoundCheck(runtime);
    setStatus(result === 'skipped' ? 'ready' : result);
  }

  return (
    <ListRow
      aria-live="polite"
      title={t('settings.soundCheck.title')}
      description={t(`settings.soundCheck.${unavailableReason ?? status}`)}
      leading={
        status === 'failed' ? (
          <TriangleAlert color={colors.amber} size={sizes.icon} />
        ) : null
      }
      trailing={
        <IconButton
          icon={Play}
          label={t('settings.soundCheck.title')}
          disabled={unavailableReason !== null}
          onPress={handlePress}
        />
      }
    />
  );
}
