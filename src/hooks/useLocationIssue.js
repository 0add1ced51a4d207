import { findLocationIssue } from "~/stores/permissions/issues";

import useUserStore from "./useUserStore";

export default function useLocationIssue(purpose = "location") {
  return useUserStore("permissions", ({ access }) =>
    findLocationIssue(access, purpose),
  );
}
