import DocumentGate from "~/containers/AdminEditor/DocumentGate";
import useCompany from "~/hooks/useCompany";
import { getCompanyUsersQuery } from "~/network/queries/users";

import UserEditor from "./UserEditor";

export default function AdminUser({ route }) {
  return (
    <DocumentGate
      query={getCompanyUsersQuery(useCompany().id)}
      id={route.params.userId}
    >
      {(user) => <UserEditor user={user} />}
    </DocumentGate>
  );
}
