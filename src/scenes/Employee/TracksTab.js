import Screen from "~/components/Screen";
import TrackList from "~/containers/TrackList";

import { useEmployeePage } from "./EmployeeContext";
import LatestRoute from "./LatestRoute";

export default function TracksTab() {
  const { userId } = useEmployeePage();
  return (
    <Screen isScrollable hasBottomInset={false}>
      <LatestRoute userId={userId} />
      <TrackList userId={userId} />
    </Screen>
  );
}
