import { useBoard } from "../BoardContext";
import TabFrame from "../TabFrame";
import Timeline from "./Timeline";

export default function TimelineTab() {
  const { day } = useBoard();
  return (
    <TabFrame testID="timeline-tab">
      <Timeline key={day} />
    </TabFrame>
  );
}
