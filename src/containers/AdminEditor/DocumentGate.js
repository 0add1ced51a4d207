import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import ListPlaceholder from "~/containers/AdminList/ListPlaceholder";
import useDocuments from "~/hooks/useDocuments";

/** Calls `children` with the document `id` among the results of `query`, or with null when there is no `id`. */
export default function DocumentGate({ query, id, children }) {
  const { t } = useTranslation();
  const result = useDocuments(query);
  const document =
    result.documents.find((candidate) => candidate.id === id) ?? null;

  if (document || !id) {
    return children(document);
  }
  return (
    <Screen isScrollable>
      <ListPlaceholder result={result}>
        <EmptyState
          icon="help-circle-outline"
          tone="neutral"
          title={t("errors.notFound")}
        />
      </ListPlaceholder>
    </Screen>
  );
}
