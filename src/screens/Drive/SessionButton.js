import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectIsMoving } from '../../controllers/driveSelectors';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { useSessions } from '../../hooks/useSessions';

const HOLD_DURATION_MS = 800;
const HINT_DURATION_MS = 4000;

/** While the car moves, only a long press ends the session. */
function EndSessionButton({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, drive, sessions } = useRuntime();
  const { clock, haptics } = services;
  const [isHintVisible, setIsHintVisible] = useState(false);

  useEffect(() => {
    const timerId = isHintVisible
      ? clock.setTimeout(() => setIsHintVisible(false), HINT_DURATION_MS)
      : null;
    return () => clock.clearTimeout(timerId);
  }, [clock, isHintVisible]);

  async function endSession() {
    haptics.playTick();
    const sessionId = await sessions.endSession();
    if (sessionId !== null) {
      navigation.navigate('SessionSummary', { sessionId });
    }
  }

  function handlePress() {
    if (selectIsMoving(drive.store.getState())) {
      setIsHintVisible(true);
    } else {
      endSession();
    }
  }

  return (
    <Button
      title={t(
        isHintVisible
          ? 'drive.controls.holdToEnd'
          : 'drive.controls.endSession',
      )}
      accessibilityHint={t('drive.controls.holdHint')}
      delayLongPress={HOLD_DURATION_MS}
      onPress={handlePress}
      onLongPress={endSession}
      style={style}
    />
  );
}

export function SessionButton({ style }) {
  const { t } = useTranslation();
  const { services, sessions } = useRuntime();
  const isGranted = useLocationStatus() === 'granted';
  const hasActiveSession = useSessions(state => state.activeSession !== null);

  function startSession() {
    services.haptics.playTick();
    sessions.startSession();
  }

  return hasActiveSession ? (
    <EndSessionButton style={style} />
  ) : (
    <Button
      title={t('drive.controls.startSession')}
      disabled={!isGranted}
      onPress={startSession}
      style={style}
    />
  );
}
