import { getLatestTracksQuery } from "~/network/queries/tracks";

import useDocuments from "./useDocuments";
import useUserScope from "./useUserScope";

/** The useDocuments result of a user's newest `limit` tracks. */
export default function useLatestTracks(userId, limit) {
  const { companyId } = useUserScope().getUser();
  return useDocuments(getLatestTracksQuery({ companyId, userId }, limit));
}
