import { StyleSheet } from 'react-native';
import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Card, IconParagraph } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';

const COMMON_TOPICS = [
  { id: 'tracking', icon: ShieldCheck },
  { id: 'storage', icon: Smartphone },
  { id: 'location', icon: LocateFixed },
  { id: 'feeds', icon: Globe },
];
const BASE_MAP_TOPIC = { id: 'baseMap', icon: MapIcon };

export function PrivacyCard() {
  const { t } = useTranslation();
  const { BaseMap } = useRuntime().services.map;
  const topics = BaseMap ? [...COMMON_TOPICS, BASE_MAP_TOPIC] : COMMON_TOPICS;
  return (
    <Card style={styles.card}>
      {topics.map(({ id, icon }) => (
        <IconParagraph
          key={id}
          icon={icon}
          title={t(`about.privacy.${id}.title`)}
          text={t(`about.privacy.${id}.text`)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
