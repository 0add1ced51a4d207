import normalizeTaskFields from "./normalizeTaskFields.js";
import { DEFAULT_TASK_FIELDS } from "./schema.js";

/** Returns the whole document of a new task, without its id. */
export default function buildNewTask({
  fields,
  companyId,
  createdBy,
  updatedAt,
}) {
  return {
    ...DEFAULT_TASK_FIELDS,
    ...normalizeTaskFields(fields),
    companyId,
    status: "new",
    nfcHistoryId: null,
    nfcWaivedBy: null,
    previousAssigneeIds: [],
    // Only edits conflict with each other, so creation records no field times.
    fieldUpdatedAt: {},
    createdBy,
    deletedAt: null,
    updatedAt,
  };
}
