import DocumentGate from "~/containers/AdminEditor/DocumentGate";
import useCompany from "~/hooks/useCompany";
import { getFormTemplatesQuery } from "~/network/queries/catalog";

import TemplateBuilder from "./TemplateBuilder";

export default function AdminTemplate({ route }) {
  const { templateId, draft } = route.params ?? {};

  return (
    <DocumentGate
      query={getFormTemplatesQuery(useCompany().id)}
      id={templateId}
    >
      {(template) => <TemplateBuilder template={template} draft={draft} />}
    </DocumentGate>
  );
}
