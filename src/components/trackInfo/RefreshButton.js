import { ActivityIndicator } from 'react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { IconButton } from '../ui';

function Spinner({ color }) {
  return <ActivityIndicator aria-hidden color={color} />;
}

export function RefreshButton({ feedKeys }) {
  const { t } = useTranslation();
  const { trackInfo } = useRuntime();
  const isFetching = useStore(trackInfo.store, state =>
    feedKeys.some(feedKey => state[feedKey].isFetching),
  );
  return (
    <IconButton
      icon={isFetching ? Spinner : RefreshCw}
      label={t('trackInfo.refresh')}
      aria-busy={isFetching}
      onPress={() => trackInfo.refreshFeeds(feedKeys)}
    />
  );
}
