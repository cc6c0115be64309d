import { useOpenLink } from '@/hooks/use-device';
import { IconButton } from './icon-button';

/** The header action that opens a record's page on Parliament's website. */
export function OfficialLinkButton({ url, label = 'Open the official record' }) {
  const openLink = useOpenLink();
  return (
    <IconButton
      role="link"
      icon="external-link"
      label={label}
      className="-mr-2.5"
      onPress={() => openLink(url)}
    />
  );
}
