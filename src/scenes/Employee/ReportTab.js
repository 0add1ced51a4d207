import Screen from "~/components/Screen";
import DayReport from "~/containers/DayReport";
import useRefreshControl from "~/hooks/useRefreshControl";

import { useEmployeePage } from "./EmployeeContext";

export default function ReportTab() {
  const { userId, day } = useEmployeePage();
  const refreshControl = useRefreshControl();
  return (
    <Screen isScrollable hasBottomInset={false} refreshControl={refreshControl}>
      <DayReport userId={userId} day={day} />
    </Screen>
  );
}
