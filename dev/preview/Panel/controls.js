import { useState } from "react";
import {
  Pressable,
  StyleSheet,
  Switch,
  Text,
  TextInput,
  View,
} from "react-native";

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.heading}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Row({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function Caption({ children }) {
  return (
    <Text selectable style={styles.caption}>
      {children}
    </Text>
  );
}

export function Button({ label, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

export function Toggle({ label, value, onChange }) {
  return (
    <View style={[styles.row, styles.toggle]}>
      <Text style={styles.label}>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

export function TextCommand({ label, placeholder, buttonLabel, onSubmit }) {
  const [text, setText] = useState("");
  return (
    <Row>
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor="#868e96"
        style={styles.input}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onSubmit(text)}
      />
      <Button label={buttonLabel} onPress={() => onSubmit(text)} />
    </Row>
  );
}

export function InboxEntry({ title, detail, body, children }) {
  return (
    <View style={styles.entry}>
      <Text style={[styles.label, styles.entryTitle]}>{title}</Text>
      <Caption>{detail}</Caption>
      <Text selectable style={styles.label}>
        {body}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  heading: {
    color: "#adb5bd",
    fontSize: 11,
    fontWeight: "700",
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  toggle: { justifyContent: "space-between" },
  label: { color: "#f1f3f5", fontSize: 13 },
  caption: { color: "#adb5bd", fontSize: 12 },
  button: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: "#495057",
  },
  pressed: { opacity: 0.6 },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 8,
    borderRadius: 8,
    backgroundColor: "#343a40",
    color: "#f1f3f5",
    fontSize: 13,
  },
  entry: { gap: 4, padding: 12, borderRadius: 8, backgroundColor: "#343a40" },
  entryTitle: { fontWeight: "700" },
});
