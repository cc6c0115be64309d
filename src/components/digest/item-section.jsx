import { useState } from 'react';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { DigestItemRow } from './digest-item-row';
import { ExpandRow } from './expand-row';

const COLLAPSED_ROW_COUNT = 5;

/** A heading above the digest items `items`, or nothing when there are none. */
export function ItemSection({ title, hint, items }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  const hiddenCount = items.length - COLLAPSED_ROW_COUNT;

  return (
    <>
      <SectionHeading title={title} hint={hint} />
      <RowGroup>
        {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map((item) => (
          <DigestItemRow key={item.refId} item={item} />
        ))}
        {hiddenCount > 0 && (
          <ExpandRow
            label={`Show ${hiddenCount} more`}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}
