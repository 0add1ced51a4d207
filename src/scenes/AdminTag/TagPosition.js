import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Card from "~/components/Card";
import MapPin from "~/components/MapPin";
import Text from "~/components/Text";
import useAdapters from "~/hooks/useAdapters";
import { createThemedStyles, useTheme } from "~/theme";

const MAP_DELTA = 0.003;

/** Sets `position`, which is `{ lat, lng }` or null, from the phone's location and then on a map. */
export default function TagPosition({ position, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dark } = useTheme();
  const { links, location, MapView } = useAdapters();
  const mapRef = useRef(null);
  const [failure, setFailure] = useState(null);

  async function locateTag() {
    const { status } = await location.requestForegroundPermission();
    if (status !== "granted") {
      setFailure("denied");
      return;
    }
    const fix = await location.getCurrentFix({});
    setFailure(fix ? null : "noFix");
    if (fix) {
      onChange({ lat: fix.lat, lng: fix.lng });
      mapRef.current?.centerOn(fix);
    }
  }

  return (
    <Card title={t("admin.tag.position")}>
      {position ? (
        <View style={styles.mapFrame}>
          <MapView
            ref={mapRef}
            style={styles.map}
            isDark={dark}
            accessibilityLabel={t("admin.tag.map")}
            initialRegion={{
              ...position,
              latDelta: MAP_DELTA,
              lngDelta: MAP_DELTA,
            }}
            markers={[
              {
                ...position,
                id: "tag",
                accessibilityLabel: t("admin.tag.pin"),
                view: <MapPin icon="nfc" />,
              },
            ]}
            onPress={onChange}
            testID="tag-map"
          />
        </View>
      ) : null}
      <Text variant="caption">
        {t(position ? "admin.tag.moveHint" : "admin.tag.positionHint")}
      </Text>
      {failure ? (
        <Banner
          isRounded
          tone="warning"
          message={t(`admin.tag.${failure}`)}
          action={
            failure === "denied"
              ? {
                  label: t("common.openSettings"),
                  onPress: links.openAppSettings,
                }
              : undefined
          }
        />
      ) : null}
      <ButtonRow>
        <Button
          variant="tonal"
          isCompact
          icon="crosshairs-gps"
          label={t("admin.tag.locate")}
          onPress={locateTag}
          testID="locate-tag"
        />
        {position ? (
          <Button
            variant="dangerText"
            isCompact
            label={t("admin.tag.removePin")}
            onPress={() => onChange(null)}
            testID="remove-position"
          />
        ) : null}
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  mapFrame: { borderRadius: radii.field, overflow: "hidden" },
  map: { height: 180 },
}));
