import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "~/components/IconButton";

const ROW_STYLE = { flexDirection: "row" };

/** Moves the item `name` at `index` of `count` one position, by calling `onMove(newIndex)`. */
export default function MoveButtons({ name, index, count, onMove }) {
  const { t } = useTranslation();

  return (
    <View style={ROW_STYLE}>
      <IconButton
        icon="arrow-up"
        accessibilityLabel={t("admin.moveUp", { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        accessibilityLabel={t("admin.moveDown", { name })}
        isDisabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
