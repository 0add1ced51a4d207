import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";

const APPEARANCE = {
  pending: { name: "clock-outline", color: "secondary" },
  failed: { name: "alert-circle", color: "danger" },
};

/** The mark of a document with an unsent change. Renders nothing without a `syncState`. */
export default function SyncMark({ syncState, size = 18 }) {
  const { t } = useTranslation();
  if (!syncState) return null;

  return (
    <Icon
      {...APPEARANCE[syncState]}
      size={size}
      accessibilityLabel={t(`tasks.syncState.${syncState}`)}
    />
  );
}
