import { useTranslation } from "react-i18next";

import Text from "~/components/Text";
import useIsOffline from "~/hooks/useIsOffline";

/** The footer's buttons, under the reason why they are disabled while offline. */
export default function ImportFooter({ children }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <>
      {isOffline ? (
        <Text variant="caption" align="center">
          {t("import.offline")}
        </Text>
      ) : null}
      {children}
    </>
  );
}
