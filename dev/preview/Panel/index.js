import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { Button, InboxEntry } from "./controls";
import InboxSection from "./InboxSection";
import PhoneSection from "./PhoneSection";
import PositionSection from "./PositionSection";
import TagSection from "./TagSection";

const MIN_WINDOW_WIDTH = 800;

const formatTime = (at) => new Date(at).toLocaleTimeString();

function renderMail({ to, subject, text, at }, index) {
  return (
    <InboxEntry
      key={index}
      title={subject}
      detail={`${to} · ${formatTime(at)}`}
      body={text}
    />
  );
}

/** Drives the fake adapters of the browser preview. Renders nothing in a phone-sized window. */
export default function Panel({ adapters }) {
  const { width } = useWindowDimensions();
  const { notifications } = adapters;
  if (width < MIN_WINDOW_WIDTH) {
    return null;
  }

  function renderPush(push, index) {
    const isForThisPhone = push.to === notifications.getToken();
    const recipient = isForThisPhone ? "This phone" : "Another phone";
    return (
      <InboxEntry
        key={index}
        title={push.title}
        detail={`${recipient} · ${push.priority} · ${formatTime(push.at)}`}
        body={push.body}
      >
        {isForThisPhone && (
          <Button
            label="Tap notification"
            onPress={() => notifications.tapNotification(push)}
          />
        )}
      </InboxEntry>
    );
  }

  return (
    <ScrollView
      testID="preview-panel"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <PhoneSection adapters={adapters} />
      <PositionSection adapters={adapters} />
      <TagSection adapters={adapters} />
      <InboxSection title="Pushes" path="/pushes" renderEntry={renderPush} />
      <InboxSection title="Mail" path="/mail" renderEntry={renderMail} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    width: 320,
    maxHeight: "100%",
    borderRadius: 16,
    backgroundColor: "#212529",
  },
  content: { gap: 24, padding: 20 },
});
