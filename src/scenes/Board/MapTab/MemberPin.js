import { View } from "react-native";

import Avatar from "~/components/Avatar";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

export const MEMBER_PIN_HEIGHT = 76;
// Pins closer than this merge.
export const MEMBER_PIN_SPACING = 64;

/** One person, or two of a group, under `label`. Its stem points at the position, so a task's pin there stays visible. Old positions are grey. */
export default function MemberPin({
  name,
  secondName,
  label,
  isFresh,
  isSelected,
}) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <View style={styles.label}>
        <Text
          variant="small"
          weight="semiBold"
          color={isFresh ? "text" : "secondary"}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
      <View style={styles.avatars}>
        {[name, secondName].filter(Boolean).map((avatarName, index) => (
          <Avatar
            key={index}
            name={avatarName}
            size={isSelected ? 40 : 32}
            tone={isFresh ? "violet" : "neutral"}
            style={[
              styles.avatar,
              index > 0 && styles.overlapping,
              !isFresh && styles.stale,
            ]}
          />
        ))}
      </View>
      <View style={[styles.stem, !isFresh && styles.stale]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, tones }) => ({
  frame: { minWidth: 48, alignItems: "center" },
  label: {
    height: 20,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  avatars: { flexDirection: "row" },
  avatar: {
    borderWidth: 3,
    borderColor: tones.violet.text,
    borderRadius: radii.pill,
  },
  overlapping: { marginLeft: -6 },
  stem: {
    height: 18,
    marginTop: -4,
    zIndex: -1,
    borderLeftWidth: 3,
    borderColor: tones.violet.text,
  },
  stale: { borderColor: colors.outline },
}));
