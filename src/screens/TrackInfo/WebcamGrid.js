import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SourceNote } from '../../components/trackInfo/SourceNote';
import { spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { CAMERAS } from '../../trackInfo/feedCatalog';
import { WebcamTile } from './WebcamTile';

// A camera that lags behind the others shows that in its capture time.
function selectLatestFetchTime(state) {
  return CAMERAS.map(camera => state[camera.feedKey].fetchedAt)
    .filter(fetchedAt => fetchedAt !== null)
    .sort()
    .at(-1);
}

export function WebcamGrid({ nowMs }) {
  const { trackInfo } = useRuntime();
  const fetchedAt = useStore(trackInfo.store, selectLatestFetchTime);
  return (
    <View>
      <View style={styles.grid}>
        {CAMERAS.map(camera => (
          <WebcamTile key={camera.id} camera={camera} nowMs={nowMs} />
        ))}
      </View>
      <SourceNote provider="webcams" fetchedAt={fetchedAt} nowMs={nowMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
