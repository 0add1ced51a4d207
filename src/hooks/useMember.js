import { getUserQuery } from "~/network/queries/users";

import useDocument from "./useDocument";

/** A user of the dispatcher's company, or null. It renders its caller again only when that user changes. */
export default function useMember(userId) {
  return useDocument(userId ? getUserQuery(userId) : null, { isLive: false })
    .document;
}
