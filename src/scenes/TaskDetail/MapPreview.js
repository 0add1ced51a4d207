import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import MapPin from "~/components/MapPin";
import Pill from "~/components/Pill";
import { TASK_STATUS_APPEARANCE } from "~/components/statusAppearance";
import Touchable from "~/components/Touchable";
import useAdapters from "~/hooks/useAdapters";
import { createThemedStyles, useTheme } from "~/theme";

const HEIGHT = 120;
const REGION_DELTA = 0.003;

function MapPreview({ task, number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { MapView } = useAdapters();
  const navigation = useNavigation();
  const { id, lat, lng, status } = task;

  return (
    <Touchable
      accessibilityLabel={t("taskDetail.openInMap")}
      onPress={() => navigation.navigate("Map", { taskId: id }, { pop: true })}
      testID="open-in-map"
    >
      <MapView
        // The initial region is read once, so a moved pin needs a new map.
        key={`${lat},${lng}`}
        isInteractive={false}
        isDark={dark}
        initialRegion={{
          lat,
          lng,
          latDelta: REGION_DELTA,
          lngDelta: REGION_DELTA,
        }}
        markers={[
          {
            id,
            lat,
            lng,
            view: (
              <MapPin
                label={number}
                icon={number ? undefined : "map-marker"}
                tone={TASK_STATUS_APPEARANCE[status].tone}
              />
            ),
          },
        ]}
        style={styles.map}
      />
      <View style={styles.hint}>
        <Pill
          icon="arrow-expand"
          tone="primary"
          label={t("taskDetail.openInMap")}
        />
      </View>
    </Touchable>
  );
}

// Task detail renders on each fix, and the native map redraws a marker whose `view` is new.
export default memo(MapPreview);

const useStyles = createThemedStyles(({ spacing }) => ({
  map: { height: HEIGHT },
  hint: { position: "absolute", top: spacing.sm, right: spacing.sm },
}));
