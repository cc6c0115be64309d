import { ListBody } from './list-body';
import { PanelSegment } from './panel';
import { SectionHeading } from './section-heading';

function flattenSections(sections) {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap((section) => [
      { type: 'heading', key: section.type, section },
      ...section.items.map((item, index) => ({
        type: section.type,
        key: `${section.type}-${section.getKey(item)}`,
        section,
        item,
        index,
      })),
    ]);
}

function renderEntry({ item: { type, section, item, index } }) {
  if (type === 'heading') return <SectionHeading title={section.title} hint={section.hint} />;
  return (
    <PanelSegment isFirst={index === 0} isLast={index === section.items.length - 1}>
      {section.renderRow(item)}
    </PanelSegment>
  );
}

/**
 * A virtualized body of titled panels. Each section is `{ type, title, hint?, items, getKey, renderRow }`, with a
 * unique `type`; an empty section is omitted. Other props go to ListBody.
 */
export function SectionListBody({ sections, ...props }) {
  return (
    <ListBody
      data={flattenSections(sections)}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      {...props}
    />
  );
}
