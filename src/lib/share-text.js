/** In UTF-16 code units, which are never fewer than characters. */
export const MAX_PART_LENGTH = 280;

const ITEM_SEPARATOR = '\n\n';
const ELLIPSIS = '…';
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

const formatPartNumber = (partNumber, partCount) => `${ITEM_SEPARATOR}(${partNumber}/${partCount})`;

function truncateText(text, maxLength) {
  const prefix = text.slice(0, maxLength - ELLIPSIS.length).replace(TRAILING_HIGH_SURROGATE, '');
  return prefix.trimEnd() + ELLIPSIS;
}

/** Shortens the title. The later lines are truncated only if they alone exceed maxLength. */
function fitItem(itemText, maxLength) {
  if (itemText.length <= maxLength) return itemText;
  const [title] = itemText.split('\n');
  const details = itemText.slice(title.length);
  return details.length < maxLength
    ? truncateText(title, maxLength - details.length) + details
    : truncateText(itemText, maxLength);
}

function packItems(itemTexts, maxLength) {
  const parts = [];
  for (const itemText of itemTexts.map((text) => fitItem(text, maxLength))) {
    const lastIndex = parts.length - 1;
    const joinedText = lastIndex >= 0 ? parts[lastIndex] + ITEM_SEPARATOR + itemText : null;
    if (joinedText !== null && joinedText.length <= maxLength) parts[lastIndex] = joinedText;
    else parts.push(itemText);
  }
  return parts;
}

/**
 * Returns parts of at most MAX_PART_LENGTH, split between items. Each ends in its number, such as '(1/3)', unless
 * there is only one. The first line of an item is its title, which loses its end if the item cannot fit in a part.
 */
export function splitShareText(itemTexts) {
  let parts = packItems(itemTexts, MAX_PART_LENGTH);
  if (parts.length <= 1) return parts;

  // Reserving space for the number can add parts, and a part count with more digits needs more space.
  let reservedLength = 0;
  while (reservedLength < formatPartNumber(parts.length, parts.length).length) {
    reservedLength = formatPartNumber(parts.length, parts.length).length;
    parts = packItems(itemTexts, MAX_PART_LENGTH - reservedLength);
  }
  return parts.map((part, index) => part + formatPartNumber(index + 1, parts.length));
}
