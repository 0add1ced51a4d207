import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";

const ICONS_BY_NAME = {
  open: "clipboard-text-outline",
  openEmployee: "account-outline",
  edit: "pencil-outline",
  reschedule: "calendar-clock",
  reassign: "account-switch-outline",
  waive: "nfc-variant-off",
  cancel: "cancel",
};

export default function RemedyRow({ name, isAssigned, onPress }) {
  const { t } = useTranslation();
  const isDestructive = name === "cancel";
  const labelName = name === "reassign" && !isAssigned ? "assign" : name;

  return (
    <ListRow
      icon={ICONS_BY_NAME[name]}
      tone={isDestructive ? "danger" : "primary"}
      titleColor={isDestructive ? "danger" : "text"}
      title={t(`board.actions.${labelName}`)}
      hasChevron={false}
      onPress={onPress}
      testID={`remedy-${name}`}
    />
  );
}
