import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useAppInfo } from '@/hooks/use-app-info';
import { useOpenLink } from '@/hooks/use-device';

/** Credits for data that is only fetched. The snapshot carries the credits for the bundled data. */
const SERVICE_CREDITS = [
  'Petitions: contains public sector information licensed under the Open Government Licence v3.0.',
  'Official portraits: UK Parliament, CC BY 3.0.',
  'Postcode lookup: contains Ordnance Survey, National Statistics and NRS data © Crown copyright and database right, and Royal Mail data © Royal Mail copyright and database right.',
];

const LICENSE_URLS = {
  'Open Parliament Licence':
    'https://www.parliament.uk/site-information/copyright-parliament/open-parliament-licence/',
  'Open Government Licence': 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  'CC BY 3.0': 'https://creativecommons.org/licenses/by/3.0/',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
};

export function CreditsPanel() {
  const { credits } = useAppInfo();
  const openLink = useOpenLink();
  return (
    <Panel className="gap-2.5 p-3.5">
      {[...credits, ...SERVICE_CREDITS].map((credit) => (
        <Text key={credit} variant="caption" tone="secondary">
          {credit}
        </Text>
      ))}
      <View className="flex-row flex-wrap gap-2 pt-1">
        {Object.entries(LICENSE_URLS).map(([name, url]) => (
          <Button
            key={name}
            role="link"
            variant="pill"
            icon="external-link"
            label={name}
            className="shrink"
            onPress={() => openLink(url)}
          />
        ))}
      </View>
    </Panel>
  );
}
