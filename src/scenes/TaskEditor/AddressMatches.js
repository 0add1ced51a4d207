import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import Banner from "~/components/Banner";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import useAddressSearch from "~/hooks/useAddressSearch";
import { createThemedStyles, useTheme } from "~/theme";

const MAX_MATCH_COUNT = 5;
const ICONS_BY_PHASE = { offline: "cloud-off-outline", empty: "magnify" };

export default function AddressMatches({ text, onSelect, onListLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { phase, results, retrySearch } = useAddressSearch(text);

  if (phase === "idle") return null;
  if (phase === "loading") {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (phase !== "found") {
    const retryAction = { label: t("common.retry"), onPress: retrySearch };
    return (
      <Banner
        isRounded
        tone={phase === "failed" ? "warning" : "neutral"}
        icon={ICONS_BY_PHASE[phase]}
        message={t(`editor.address.${phase}`)}
        action={phase === "failed" ? retryAction : undefined}
        testID="address-search-message"
      />
    );
  }

  return (
    <View onLayout={onListLayout} style={styles.list}>
      {results.slice(0, MAX_MATCH_COUNT).map((match, index) => (
        <ListRow
          key={index}
          leading={<Icon name="map-marker-outline" color="primary" />}
          title={match.label}
          hasChevron={false}
          onPress={() => onSelect(match)}
          testID={`address-match-${index}`}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  spinner: { height: sizes.touchTarget },
  list: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
