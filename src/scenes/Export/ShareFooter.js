import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import FieldError from "~/components/FieldError";
import Text from "~/components/Text";
import useErrorMessage from "~/hooks/useErrorMessage";
import useIsOffline from "~/hooks/useIsOffline";

/** The Share button, under the reason why there is nothing to share. After an `error` it is Retry. */
export default function ShareFooter({
  kind,
  records,
  error,
  onShare,
  onRetry,
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (error && !isOffline) {
    return (
      <>
        <FieldError message={getErrorMessage(error)} />
        <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
      </>
    );
  }

  const isEmpty = records?.length === 0;
  return (
    <>
      {isOffline || isEmpty ? (
        <Text variant="caption" align="center">
          {t(isOffline ? "export.offline" : `export.empty.${kind}`)}
        </Text>
      ) : null}
      <Button
        label={t("export.share")}
        icon="share-variant"
        isDisabled={isOffline || !records || isEmpty}
        onPress={onShare}
        testID="export-share"
      />
    </>
  );
}
