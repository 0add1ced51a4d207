import Screen from "~/components/Screen";
import DayReport from "~/containers/DayReport";

import { useEmployeePage } from "./EmployeeContext";

export default function ReportTab() {
  const { userId, day } = useEmployeePage();
  return (
    <Screen isScrollable hasBottomInset={false}>
      <DayReport userId={userId} day={day} />
    </Screen>
  );
}
