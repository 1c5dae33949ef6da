import { useQuery } from '@tanstack/react-query';
import {
  Center,
  Heading,
  ListRow,
  ListSection,
  Mark,
  ScrollScreen,
  Text,
} from '../../../components';
import { useLocale, usePlatform } from '../../../hooks';

const ATTRIBUTIONS = [
  { name: 'cities', icon: 'earth-outline', source: 'GeoNames (geonames.org), CC BY 4.0' },
  { name: 'names', icon: 'language-outline', source: 'Unicode CLDR, Unicode License' },
  {
    name: 'fonts',
    icon: 'text-outline',
    source: 'Nunito Sans, Vazirmatn, Montserrat, Noto Sans, SIL OFL 1.1',
  },
  { name: 'icons', icon: 'shapes-outline', source: 'Ionicons, MIT' },
];

export function Credits() {
  const { t } = useLocale();
  const { device } = usePlatform();
  const details = useQuery({
    queryKey: ['device'],
    queryFn: () => device.getDetails(),
    gcTime: 0,
  }).data;

  return (
    <ScrollScreen title={t('credits.title')}>
      <Center $gap={2}>
        <Mark size={72} color="deepRose" />
        <Heading variant="title">{t('brand.name')}</Heading>
        <Text color="textSecondary">
          {details && t('credits.version', { version: details.appVersion })}
        </Text>
      </Center>
      <ListSection>
        {ATTRIBUTIONS.map(({ name, icon, source }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`credits.sources.${name}`)}
            description={source}
          />
        ))}
      </ListSection>
      <Text variant="small" color="textSecondary" align="center">
        {t('credits.translations')}
      </Text>
    </ScrollScreen>
  );
}
