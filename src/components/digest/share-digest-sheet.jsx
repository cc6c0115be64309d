import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useShareText } from '@/hooks/use-share-text';
import { buildShareParts } from '@/lib/digest-text';
import { MAX_PART_LENGTH } from '@/lib/share-text';

function PartPreview({ text, children }) {
  return (
    <View className="rounded-control bg-background px-3.5 pt-3">
      <Text testID="share-part" variant="caption">
        {text}
      </Text>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="footnote" tone="secondary" isTabular>
          {`${text.length} of ${MAX_PART_LENGTH} characters`}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** Previews the posts for `digest`, and sends one or all to the system's share sheet. */
export function ShareDigestSheet({ digest, onClose }) {
  const { shareText, hasFailed } = useShareText();
  const parts = buildShareParts(digest);
  const isSplit = parts.length > 1;

  return (
    <Sheet
      title="Share the week"
      subtitle={
        isSplit ? 'Send it all in one message, or post it part by part.' : 'Short enough for one post.'
      }
      onClose={onClose}
    >
      <Button
        variant="accent"
        icon="share"
        label={isSplit ? `Share all ${parts.length} parts` : 'Share'}
        onPress={() => shareText(parts.join('\n\n'))}
      />
      {hasFailed && <Banner icon="alert-circle" message="Couldn’t open sharing. Please try again." />}
      {parts.map((text, index) => (
        <PartPreview key={text} text={text}>
          {isSplit && (
            <Button
              variant="link"
              icon="share"
              label={`Share part ${index + 1}`}
              onPress={() => shareText(text)}
            />
          )}
        </PartPreview>
      ))}
    </Sheet>
  );
}
