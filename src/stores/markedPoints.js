import validateInput from "@crewline/functions/domain/validateInput";
import { createStore } from "zustand/vanilla";

import createId from "~/lib/createId";
import { MARKED_POINT_SCHEMA } from "~/lib/map/markedPointSchema";
import { getMarkedPointsQuery } from "~/network/queries/markedPoints";

export default function createMarkedPointsStore(scope) {
  const { adapters, liveQueries, queue, getUser } = scope;

  function buildNextRevision({ createdAt, revision = 0 }, fields) {
    const { id: userId, companyId } = getUser();
    return {
      companyId,
      userId,
      createdAt: createdAt ?? adapters.clock.getNow(),
      revision: revision + 1,
      ...fields,
    };
  }

  return createStore(() => ({
    /** `point` is a stored point to edit, or `{ lat, lng }` for a new one. Resolves to its id. */
    async savePoint(point, { label, note }) {
      validateInput(MARKED_POINT_SCHEMA, { label, note });
      const pointId = point.id ?? createId();
      const text = { label: label.trim(), note: note.trim() };
      await queue.enqueueWrite("saveMarkedPoint", {
        pointId,
        label: text.label,
        point: buildNextRevision(point, {
          ...text,
          lat: point.lat,
          lng: point.lng,
          deletedAt: null,
        }),
      });
      return pointId;
    },

    /** Blanks the document instead of removing it, so that a delayed save cannot restore it. */
    deletePoint: (point) =>
      queue.enqueueWrite("deleteMarkedPoint", {
        pointId: point.id,
        label: point.label,
        point: buildNextRevision(point, {
          label: "",
          note: "",
          lat: null,
          lng: null,
          deletedAt: adapters.clock.getNow(),
        }),
      }),

    startSubscriptions() {
      const { id, companyId, role } = getUser();
      if (role === "employee") {
        scope.addCleanup(
          liveQueries.watchQuery(getMarkedPointsQuery(companyId, id)),
        );
      }
    },
  }));
}
