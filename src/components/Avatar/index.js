import { View } from "react-native";

import IconCircle from "~/components/IconCircle";

function getInitials(name) {
  const words = name.normalize("NFC").trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

export default function Avatar({
  name,
  size = 40,
  tone = "violet",
  style,
  testID,
}) {
  const initials = getInitials(name ?? "");

  return (
    <View aria-hidden style={style} testID={testID}>
      <IconCircle
        label={initials}
        icon={initials ? undefined : "account"}
        size={size}
        tone={tone}
      />
    </View>
  );
}
