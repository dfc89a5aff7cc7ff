import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';
import { Group } from '../../design/Group';
import { Label } from '../../design/Label';
import { Page } from '../../design/Page';
import { Row } from '../../design/Row';
import { SPACE } from '../../design/theme';
import { PLACES_LICENCE, TEXT_LICENCE } from '../../magazine/links';
import { useApp } from '../appContext';
import { PrivacyNote } from '../PrivacyNote';
import { Screen } from '../Screen';
import { useOpenLink } from '../useOpenLink';
import { LicenceRow } from './LicenceRow';
import licences from './licences.json';

export function AboutScreen() {
  const { text } = useApp();
  const openLink = useOpenLink();
  const credits = [
    { source: text.sources.wikipedia, detail: text.about.wikipedia, licence: TEXT_LICENCE },
    { source: 'GeoNames', detail: text.about.geoNames, licence: PLACES_LICENCE },
  ];

  return (
    <Screen>
      <Page>
        <View style={{ gap: SPACE.m }}>
          <Label role="heading" variant="title">
            {text.privacy.title}
          </Label>
          <PrivacyNote />
        </View>
        <Group title={text.about.credits}>
          {credits.map(({ source, detail, licence }) => (
            <Row
              key={source}
              role="link"
              title={`${source} · ${licence.title}`}
              detail={detail}
              trailing={ExternalLink}
              onPress={() => openLink(licence)}
            />
          ))}
        </Group>
        <Group title={text.about.licences}>
          {licences.map((library) => (
            <LicenceRow key={library.name} {...library} />
          ))}
        </Group>
      </Page>
    </Screen>
  );
}
