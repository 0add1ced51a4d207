import { isValidElement } from "react";
import { View } from "react-native";

import Avatar from "~/components/Avatar";
import Icon from "~/components/Icon";
import IconCircle from "~/components/IconCircle";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createThemedStyles, useIsLargeText } from "~/theme";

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
  const isLargeText = useIsLargeText();
  const rowStyle = [
    styles.row,
    isLargeText && [styles.wrapping, styles.wideRow],
  ];

  const content = (
    <>
      {leading}
      {avatarName ? <Avatar name={avatarName} tone={tone} /> : null}
      {icon ? <IconCircle icon={icon} tone={tone} /> : null}
      <View style={[styles.texts, isLargeText && styles.wideTexts]}>
        <Text
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={isLargeText ? titleLineCount + 1 : titleLineCount}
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
    <View style={[styles.frame, isLargeText && styles.wrapping, style]}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          isDisabled={isDisabled}
          style={[rowStyle, styles.pressable]}
          {...containerProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle} {...containerProps}>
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

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  frame: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.md,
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
  // With large text, a wide `trailing` or `action` moves below the texts.
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end" },
  wideRow: { minWidth: "75%" },
  wideTexts: { minWidth: "55%" },
  trailingText: { flexShrink: 1, maxWidth: "45%" },
}));
