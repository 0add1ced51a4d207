import DomainError from "@crewline/functions/domain/DomainError";
import { createStore } from "zustand/vanilla";

import createSerialRunner from "~/lib/async/createSerialRunner";
import createId from "~/lib/createId";
import { MAX_STATUS_DURATION_MS } from "~/lib/workStatus/summarizeStatuses";

export default function createWorkStatusStore(scope) {
  const { adapters, queue, stores, getCompany, getUser } = scope;
  // A second tap must see the first one's write.
  const runSerially = createSerialRunner();

  async function enqueueStatus(status) {
    const { id: userId, companyId, currentStatus, statusAt } = getUser();
    const kind = getCompany().statusKinds[status];
    if (!kind) {
      throw new DomainError(
        "notFound",
        `status "${status}" is not in statusKinds of company ${companyId}`,
      );
    }
    const at = adapters.clock.getNow();
    if (status === currentStatus && at - statusAt < MAX_STATUS_DURATION_MS) {
      return null;
    }

    const fix = stores.position.getState().getBestFix();
    const entry = {
      companyId,
      userId,
      status,
      kind,
      lat: fix?.lat ?? null,
      lng: fix?.lng ?? null,
      accuracyM: fix?.accuracyM ?? null,
      at,
    };
    await queue.enqueueWrite("setWorkStatus", { entryId: createId(), entry });
    return entry;
  }

  return createStore(() => ({
    /** Resolves to the queued entry, or to null when `status` is current and still counting. */
    setStatus: (status) => runSerially(() => enqueueStatus(status)),
  }));
}
