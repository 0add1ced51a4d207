/**
 * Wraps a FlashList's `renderItem`. FlashList 2 keeps its rendered indices in a
 * mutable map, which can be ahead of `data`; it then passes no `item`.
 */
export default function skipMissingItems(renderItem) {
  return (info) => (info.item === undefined ? null : renderItem(info));
}
