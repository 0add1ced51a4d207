import { useBoard } from "../BoardContext";
import TabFrame from "../TabFrame";
import TeamMap from "./TeamMap";

export default function MapTab() {
  const { day } = useBoard();
  return (
    <TabFrame hasFab={false} testID="map-tab">
      <TeamMap key={day} />
    </TabFrame>
  );
}
