import groupBy from "~/lib/groupBy";
import { hasItemFailed } from "~/sync/queue/createSyncQueue";

function buildSection(titleKey, itemGroups) {
  const rows = itemGroups.map((items) => ({ id: items[0].id, items }));
  return rows.length > 0 ? [{ id: titleKey, titleKey }, ...rows] : [];
}

/** Failed items first, each alone; then one row per pending action of the user. */
export default function buildRows(items, { getListKey, isUserAction }) {
  const pendingItems = items.filter(
    (item) => isUserAction(item) && !hasItemFailed(item),
  );
  return [
    ...buildSection(
      "sync.failedTitle",
      items.filter(hasItemFailed).map((item) => [item]),
    ),
    ...buildSection("sync.pendingTitle", [
      ...groupBy(pendingItems, getListKey).values(),
    ]),
  ];
}
