import useCompany from "~/hooks/useCompany";
import useDocuments from "~/hooks/useDocuments";
import {
  getFormTemplatesQuery,
  getNfcTagsQuery,
} from "~/network/queries/catalog";
import { getCompanyUsersQuery } from "~/network/queries/users";

const countUnarchived = ({ documents }) =>
  documents.filter(({ archived }) => !archived).length;

/** The company's counts. `isKnown` is false while any of them has no data yet. */
export default function useAdminSummary() {
  const company = useCompany();
  const users = useDocuments(getCompanyUsersQuery(company.id));
  const templates = useDocuments(getFormTemplatesQuery(company.id));
  const tags = useDocuments(getNfcTagsQuery(company.id));
  const activeUsers = users.documents.filter(({ active }) => active);

  return {
    company,
    isKnown: [users, templates, tags].every(
      ({ isLoading, isUnavailable, hasError }) =>
        !isLoading && !isUnavailable && !hasError,
    ),
    userCount: activeUsers.length,
    failedInvitationCount: activeUsers.filter(
      ({ invitationState }) => invitationState === "failed",
    ).length,
    templateCount: countUnarchived(templates),
    tagCount: countUnarchived(tags),
  };
}
