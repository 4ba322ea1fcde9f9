import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Card, Icon, ListRow, Screen, SectionHeader, Text, useRunAction } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';

const DATA_SOURCES = [
  {
    name: 'GeoNames',
    use: 'Cities, their countries and time zones',
    licence: 'CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    name: 'OurAirports',
    use: 'Airports and their codes',
    licence: 'Public domain',
    url: 'https://ourairports.com/data/',
  },
  {
    name: '© OpenStreetMap contributors',
    use: 'Imported places and their opening hours',
    licence: 'Open Database License (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
];

export function CreditsScreen(): ReactElement {
  const { device } = usePlatform();
  const runAction = useRunAction();
  return (
    <Screen title="Data credits">
      <Card padding="rows">
        {DATA_SOURCES.map(({ name, use, licence, url }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            subtitle={use}
            meta={licence}
            trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
            onPress={() => runAction(() => device.openUrl(url))}
          />
        ))}
      </Card>
      <SectionHeader title="Written by an AI model" />
      <Card gap="sm">
        <Text>
          The built-in sights, restaurants and opening hours were written by an AI model and may be
          wrong or out of date. Check the hours before you go.
        </Text>
        <Text>
          So were the climate averages. They describe a usual month and are not a forecast.
        </Text>
      </Card>
    </Screen>
  );
}
