import { useTranslation } from "react-i18next";

import Touchable from "~/components/Touchable";
import WorkStatusPill from "~/components/WorkStatusPill";
import useCompany from "~/hooks/useCompany";
import useCurrentUser from "~/hooks/useCurrentUser";
import { useFormatters } from "~/lib/format";

// A long status or large text then truncates instead of leaving its row.
const CHIP_STYLE = { flexShrink: 1, maxWidth: "100%" };

/** The signed-in user's work status. */
export default function WorkStatusChip({ onPress, hasTime = false, testID }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { currentStatus, statusAt } = useCurrentUser();
  const { statusKinds } = useCompany();

  const label =
    currentStatus && hasTime
      ? t("shell.statusSince", {
          status: currentStatus,
          time: formatTime(statusAt),
        })
      : (currentStatus ?? t("shell.setStatus"));

  return (
    <Touchable
      onPress={onPress}
      accessibilityLabel={label}
      hitSlop={12}
      style={CHIP_STYLE}
      testID={testID}
    >
      <WorkStatusPill kind={statusKinds[currentStatus]} label={label} />
    </Touchable>
  );
}
