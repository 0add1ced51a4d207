import { isValidElement } from "react";
import { View } from "react-native";

import Avatar from "~/components/Avatar";
import Icon from "~/components/Icon";
import IconCircle from "~/components/IconCircle";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createStyles } from "~/theme";

/** `subtitle` and `trailing` are text or an element. `action` is a control of its own beside the row. */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  avatarName,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  titleColor,
  titleLineCount = 2,
  isDisabled,
  style,
  ...containerProps
}) {
  const styles = useStyles();

  const content = (
    <>
      {leading}
      {avatarName ? <Avatar name={avatarName} tone={tone} /> : null}
      {icon ? <IconCircle icon={icon} tone={tone} /> : null}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {renderSlot(subtitle, { variant: "caption" })}
      </View>
      {renderSlot(trailing, {
        variant: "secondary",
        align: "right",
        style: styles.trailingText,
      })}
      {hasChevron ? <Icon name="chevron-right" color="secondary" /> : null}
    </>
  );

  return (
    <View style={[styles.frame, style]}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          isDisabled={isDisabled}
          style={[styles.row, styles.pressable]}
          {...containerProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row} {...containerProps}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

function renderSlot(content, textProps) {
  if (isValidElement(content)) return content;
  return content || content === 0 ? (
    <Text {...textProps}>{content}</Text>
  ) : null;
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  frame: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  // The pressed highlight extends past the content without indenting it.
  pressable: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  texts: { flex: 1, minWidth: "35%" },
  trailingText: { flexShrink: 1, maxWidth: "45%" },
}));
