/**
 * Wraps a FlashList's `renderItem`. When `data` shrinks before the list's first
 * paint, FlashList 2 renders the removed indices once more, with no `item`.
 */
export default function skipMissingItems(renderItem) {
  return (info) => (info.item === undefined ? null : renderItem(info));
}
