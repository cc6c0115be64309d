import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Panel, RowGroup } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useOpenLink } from '@/hooks/use-device';
import { formatShortDate } from '@/lib/date';
import { splitParagraphs } from '@/lib/petition';

function Paragraphs({ text, variant }) {
  return splitParagraphs(text).map((paragraph, index) => (
    <Text key={index} selectable variant={variant}>
      {paragraph}
    </Text>
  ));
}

/** A heading over the plain `texts` that are not null. Without any, it renders nothing. */
export function TextSection({ title, hint, texts }) {
  if (!texts.some(Boolean)) return null;
  return (
    <>
      <SectionHeading title={title} hint={hint} />
      <Panel className="gap-3 p-4">
        <Paragraphs text={texts.filter(Boolean).join('\n')} />
      </Panel>
    </>
  );
}

/** The summary of the response. The full text, often a thousand words, opens on request. */
export function ResponseSection({ petition: { responseDate, responseSummary, responseDetails } }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!responseSummary && !responseDetails) return null;
  return (
    <>
      <SectionHeading
        title="The government’s response"
        hint={responseDate && formatShortDate(responseDate)}
      />
      <Panel className="gap-3 p-4">
        <Paragraphs text={responseSummary} variant="bodyStrong" />
        {isExpanded && <Paragraphs text={responseDetails} />}
        {responseDetails && (
          <Button
            variant="pill"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? 'Show less' : 'Read the full response'}
            aria-expanded={isExpanded}
            className="max-w-full self-start"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Panel>
    </>
  );
}

function LinkRow({ icon, title, url }) {
  const openLink = useOpenLink();
  return (
    <ListRow
      role="link"
      leading={<IconTile name={icon} />}
      title={title}
      trailing={<Icon name="external-link" size={16} tone="secondary" />}
      onPress={() => openLink(url)}
    />
  );
}

export function DebateSection({ petition: { debateDate, debateOverview, transcriptUrl, videoUrl } }) {
  if (!debateOverview && !transcriptUrl && !videoUrl) return null;
  return (
    <>
      <SectionHeading
        title={debateDate ? 'The debate' : 'Decision on a debate'}
        hint={debateDate && formatShortDate(debateDate)}
      />
      <RowGroup>
        {debateOverview && (
          <View className="gap-3 p-4">
            <Paragraphs text={debateOverview} />
          </View>
        )}
        {transcriptUrl && <LinkRow icon="book-open" title="Read the transcript" url={transcriptUrl} />}
        {videoUrl && <LinkRow icon="video" title="Watch the debate" url={videoUrl} />}
      </RowGroup>
    </>
  );
}
