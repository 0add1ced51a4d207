import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import Touchable from "~/components/Touchable";
import WorkStatusPill from "~/components/WorkStatusPill";
import useCompany from "~/hooks/useCompany";
import useCurrentUser from "~/hooks/useCurrentUser";
import useTodayKey from "~/hooks/useTodayKey";
import { useFormatters } from "~/lib/format";
import { toDateKey } from "~/lib/time";

// A long status or large text then truncates instead of leaving its row.
const CHIP_STYLE = {
  flexDirection: "row",
  alignItems: "center",
  flexShrink: 1,
  maxWidth: "100%",
};

/** The signed-in user's work status. */
export default function WorkStatusChip({
  onPress,
  hasTime = false,
  chevronColor = "secondary",
  testID,
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { currentStatus, statusAt } = useCurrentUser();
  const todayKey = useTodayKey();
  const { statusKinds } = useCompany();

  const label =
    currentStatus && hasTime && toDateKey(statusAt) === todayKey
      ? t("shell.statusSince", {
          status: currentStatus,
          time: formatTime(statusAt),
        })
      : (currentStatus ?? t("shell.setStatus"));

  return (
    <Touchable
      onPress={onPress}
      accessibilityLabel={label}
      accessibilityHint={t("shell.changeStatus")}
      hitSlop={13}
      style={CHIP_STYLE}
      testID={testID}
    >
      <WorkStatusPill kind={statusKinds[currentStatus]} label={label} />
      <Icon name="chevron-right" size={20} color={chevronColor} />
    </Touchable>
  );
}
