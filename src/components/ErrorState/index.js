import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";

export default function ErrorState({ title, message, onRetry, ...stateProps }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t("common.errorTitle")}
      message={message ?? t("common.errorMessage")}
      action={
        onRetry && {
          label: t("common.retry"),
          icon: "refresh",
          onPress: onRetry,
        }
      }
      {...stateProps}
    />
  );
}
