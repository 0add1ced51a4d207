import DocumentGate from "~/containers/AdminEditor/DocumentGate";
import useCompany from "~/hooks/useCompany";
import { getNfcTagsQuery } from "~/network/queries/catalog";

import TagEditor from "./TagEditor";

export default function AdminTag({ route }) {
  return (
    <DocumentGate
      query={getNfcTagsQuery(useCompany().id)}
      id={route.params?.tagId}
    >
      {(tag) => <TagEditor tag={tag} />}
    </DocumentGate>
  );
}
