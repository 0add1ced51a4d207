import { useTranslation } from "react-i18next";

import Pill from "~/components/Pill";
import { TASK_STATUS_APPEARANCE } from "~/components/statusAppearance";

export default function TaskStatusPill({ status, ...pillProps }) {
  const { t } = useTranslation();

  return (
    <Pill
      label={t(`common.taskStatus.${status}`)}
      {...TASK_STATUS_APPEARANCE[status]}
      {...pillProps}
    />
  );
}
