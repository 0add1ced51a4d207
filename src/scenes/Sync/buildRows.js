import groupBy from "~/lib/report/groupBy";
import operations from "~/sync/operations";
import { hasItemFailed } from "~/sync/queue/createSyncQueue";

function getListKey({ id, type, payload }) {
  return operations[type].getListKey?.(payload) ?? id;
}

function buildSection(titleKey, itemGroups) {
  const rows = itemGroups.map((items) => ({ id: items[0].id, items }));
  return rows.length > 0 ? [{ id: titleKey, titleKey }, ...rows] : [];
}

/** Failed items first, each alone; then pending ones, with a track's updates as one row. */
export default function buildRows(items) {
  const pendingItems = items.filter((item) => !hasItemFailed(item));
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
