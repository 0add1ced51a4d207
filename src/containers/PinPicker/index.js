import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "~/components/Button";
import IconButton from "~/components/IconButton";
import Overlay from "~/components/Overlay";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import useAdapters from "~/hooks/useAdapters";
import useTasksOfDay from "~/hooks/useTasksOfDay";
import useTodayKey from "~/hooks/useTodayKey";
import useUserStore from "~/hooks/useUserStore";
import { getLastPosition } from "~/lib/dispatch/presence";
import { hasPin } from "~/lib/tasks/dayRules";
import { createThemedStyles, useTheme } from "~/theme";

import { buildPinMarker, getPinRegion } from "./pinMap";

const MAX_HEADER_FONT_SCALE = 1.3;

/** Where the company works: today's tasks, else its people's last positions. */
function useWorkArea() {
  const { tasks } = useTasksOfDay({ day: useTodayKey() });
  const users = useUserStore("dispatch", (state) => state.users);
  const pins = tasks.filter(hasPin);
  return pins.length > 0 ? pins : users.map(getLastPosition).filter(Boolean);
}

/**
 * A full-screen map for the pin of `address`. Mount it to open it. Without
 * `initialPin` it opens on `initialRegion`, or else on the company's work area.
 * `skipLabel` adds a button that confirms null.
 */
export default function PinPicker({
  address,
  initialPin,
  initialRegion,
  skipLabel,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dark } = useTheme();
  const { MapView } = useAdapters();
  const workArea = useWorkArea();
  const [pin, setPin] = useState(initialPin);
  const region = initialPin ? getPinRegion(initialPin) : initialRegion;

  function confirmPin(confirmedPin) {
    onClose();
    onConfirm(confirmedPin);
  }

  const header = (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <IconButton
        variant="header"
        icon="close"
        accessibilityLabel={t("common.close")}
        onPress={onClose}
      />
      <View style={styles.titles}>
        <Text
          variant="title"
          color="onHeader"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {address || t("editor.pin.pickerTitle")}
        </Text>
        <Text
          variant="small"
          color="onHeader"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {t(pin ? "editor.pin.moveHint" : "editor.pin.setHint")}
        </Text>
      </View>
    </View>
  );
  const footer = (
    <>
      <Button
        label={t("editor.pin.confirm")}
        isDisabled={!pin}
        onPress={() => confirmPin(pin)}
        testID="confirm-pin"
      />
      {skipLabel ? (
        <Button
          variant="text"
          label={skipLabel}
          onPress={() => confirmPin(null)}
        />
      ) : null}
    </>
  );
  const markerProps = {
    accessibilityLabel: t("editor.pin.marker"),
    isDraggable: true,
    onDragEnd: setPin,
  };

  return (
    <Overlay onClose={onClose}>
      <Screen header={header} footer={footer}>
        <MapView
          isDark={dark}
          accessibilityLabel={t("editor.pin.pickerLabel")}
          initialRegion={region}
          initialCoordinates={region ? undefined : workArea}
          markers={pin ? [buildPinMarker(pin, markerProps)] : []}
          onPress={setPin}
          onLongPress={setPin}
          style={styles.map}
          testID="pin-map"
        />
      </Screen>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.header,
  },
  titles: {
    flex: 1,
    justifyContent: "center",
    minHeight: 56,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  map: { flex: 1 },
}));
