import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import useUserScope from "~/hooks/useUserScope";

export default function EmptyInbox({ inbox, searchText }) {
  const { t } = useTranslation();
  const { refreshData } = useUserScope();
  const query = searchText.trim();

  if (query) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        isCompact
        title={t("chat.inbox.noMatchTitle", { query })}
        message={t("chat.inbox.noMatchMessage")}
      />
    );
  }
  if (inbox.hasError || inbox.isDenied) {
    return (
      <ErrorState title={t("chat.inbox.loadFailed")} onRetry={refreshData} />
    );
  }
  const keyPrefix = `chat.inbox.${inbox.isUnavailable ? "offline" : "empty"}`;
  return (
    <EmptyState
      icon={inbox.isUnavailable ? "cloud-off-outline" : "message-text-outline"}
      tone={inbox.isUnavailable ? "neutral" : "primary"}
      title={t(`${keyPrefix}Title`)}
      message={t(`${keyPrefix}Message`)}
    />
  );
}
