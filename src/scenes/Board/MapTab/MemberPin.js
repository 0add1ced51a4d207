import { View } from "react-native";

import Avatar from "~/components/Avatar";
import Text from "~/components/Text";
import { createStyles } from "~/theme";

const LABEL_HEIGHT = 20;

/** A person on the map, with the age of the position. An old position is grey. */
export default function MemberPin({ name, age, isFresh, isSelected }) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <Avatar
        name={name}
        size={isSelected ? 44 : 36}
        tone={isFresh ? "violet" : "neutral"}
        style={[styles.avatar, !isFresh && styles.stale]}
      />
      <View style={styles.label}>
        <Text
          variant="small"
          weight="semiBold"
          color={isFresh ? "text" : "secondary"}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {age}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, tones }) => ({
  // The top padding mirrors the label, which keeps the avatar on the marker's anchor.
  frame: { minWidth: 84, alignItems: "center", paddingTop: LABEL_HEIGHT },
  avatar: {
    borderWidth: 3,
    borderColor: tones.violet.text,
    borderRadius: radii.pill,
  },
  stale: { borderColor: colors.outline },
  label: {
    height: LABEL_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
