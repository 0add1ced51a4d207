import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import FieldError from "~/components/FieldError";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import PinPicker from "~/containers/PinPicker";
import { buildPinMarker, getPinRegion } from "~/containers/PinPicker/pinMap";
import useAdapters from "~/hooks/useAdapters";
import { createThemedStyles, useTheme } from "~/theme";

export default function PinField({
  address,
  pin,
  isUnconfirmed,
  error,
  onChange,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dark } = useTheme();
  const { MapView } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = () => setIsPicking(true);

  const preview = pin && (
    <View>
      <Touchable
        accessibilityLabel={t("editor.pin.preview")}
        onPress={openPicker}
        style={styles.frame}
        testID="pin-preview"
      >
        <MapView
          key={`${pin.lat},${pin.lng}`}
          isInteractive={false}
          isDark={dark}
          initialRegion={getPinRegion(pin)}
          markers={[buildPinMarker(pin)]}
          style={styles.map}
        />
      </Touchable>
      <View style={styles.caption}>
        <Text
          variant="caption"
          color={pin.isApproximate ? "warning" : "secondary"}
          style={styles.hint}
        >
          {t(pin.isApproximate ? "editor.pin.approximate" : "editor.pin.check")}
        </Text>
        <Button
          variant="text"
          isCompact
          label={t("editor.pin.move")}
          onPress={openPicker}
          testID="move-pin"
        />
      </View>
    </View>
  );

  return (
    <>
      {isUnconfirmed ? (
        <Banner
          isRounded
          tone={error ? "danger" : "warning"}
          message={t("editor.errors.pinUnconfirmed")}
          action={{
            label: t("editor.pin.keep"),
            onPress: () => onChange(pin),
            testID: "keep-pin",
          }}
        />
      ) : null}
      {preview ?? (
        <View style={styles.missing}>
          <Button
            variant="tonal"
            icon="map-marker-plus-outline"
            label={t("editor.pin.set")}
            onPress={openPicker}
            testID="set-pin"
          />
          <FieldError message={error} />
        </View>
      )}
      {isPicking ? (
        <PinPicker
          address={address.trim()}
          initialPin={pin}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  frame: { borderRadius: radii.field, overflow: "hidden" },
  map: { height: 132 },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  hint: { flexGrow: 1, flexBasis: "55%", paddingVertical: spacing.sm },
  missing: { gap: spacing.xs },
}));
