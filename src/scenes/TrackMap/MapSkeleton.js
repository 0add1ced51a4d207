import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import { createThemedStyles } from "~/theme";

export default function MapSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.map}
    >
      <Icon name="map-marker-path" size={56} color="outline" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.divider,
  },
}));
