import { useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { BUNDLED_LICENSES } from '@/constants/licenses';

function LicenseSheet({ license: { title, licenseName, notices, paragraphs }, onClose }) {
  return (
    <Sheet title={title} subtitle={licenseName} onClose={onClose}>
      <View className="gap-2.5 rounded-control bg-background p-3.5">
        {notices.map(({ name, copyright }) => (
          <View key={name} accessible>
            <Text variant="captionStrong">{name}</Text>
            <Text variant="caption" tone="secondary">
              {copyright}
            </Text>
          </View>
        ))}
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="caption" tone="secondary" className="px-1">
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}

/** One row for each bundled license. A row opens its full text. */
export function LicenseList() {
  const [openLicense, setOpenLicense] = useState(null);
  return (
    <>
      <RowGroup>
        {BUNDLED_LICENSES.map((license) => (
          <ListRow
            key={license.title}
            title={license.title}
            subtitle={license.licenseName}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </RowGroup>
      {openLicense && <LicenseSheet license={openLicense} onClose={() => setOpenLicense(null)} />}
    </>
  );
}
