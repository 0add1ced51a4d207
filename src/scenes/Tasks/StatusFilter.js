import { TASK_STATUSES } from "@crewline/functions/domain/tasks/statuses";
import { useTranslation } from "react-i18next";

import FilterChips from "~/components/FilterChips";

/** One chip per status that the day has. A null `value` is All. */
export default function StatusFilter({ tasks, value, onChange }) {
  const { t } = useTranslation();
  const statusOptions = TASK_STATUSES.map((status) => ({
    value: status,
    label: t(`common.taskStatus.${status}`),
    count: tasks.filter((task) => task.status === status).length,
  })).filter((option) => option.count > 0 || option.value === value);

  return (
    <FilterChips
      value={value}
      onChange={onChange}
      options={[
        {
          value: null,
          label: t("tasks.filterAll"),
          count: tasks.length,
          testID: "filter-all",
        },
        ...statusOptions,
      ]}
    />
  );
}
