import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui';
import { colors, sizes } from '../../constants/theme';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { PROVIDER_PAGE_URLS } from '../../trackInfo/feedCatalog';

const CREDIT_URLS = {
  circuit: 'https://www.openstreetmap.org/copyright',
  weather: PROVIDER_PAGE_URLS.weather,
  timetable: PROVIDER_PAGE_URLS.timetable,
  webcams: PROVIDER_PAGE_URLS.webcams,
};

export function CreditRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  return (
    <>
      {Object.entries(CREDIT_URLS).map(([id, url]) => (
        <ListRow
          key={id}
          role="link"
          title={t(`about.credits.${id}.title`)}
          description={t(`about.credits.${id}.text`)}
          trailing={<ExternalLink color={colors.grey} size={sizes.icon} />}
          onPress={() => openUrl(url)}
        />
      ))}
      <ListRow
        title={t('about.credits.notes.title')}
        description={t('about.credits.notes.text')}
      />
      <ListRow
        title={t('about.licences.title')}
        description={t('about.licences.text')}
        onPress={() => navigation.navigate('Licences')}
      />
    </>
  );
}
