import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import Banner from "~/components/Banner";
import SearchField from "~/components/SearchField";
import useAddressSearch from "~/hooks/useAddressSearch";
import { matchesSearch } from "~/lib/format";
import { createThemedStyles } from "~/theme";

import PinRow from "./PinRow";
import { toAddressPin } from "./pins";

export const SEARCH_BAR_HEIGHT = 72;
const MAX_OWN_MATCH_COUNT = 5;
const ICONS_BY_PHASE = { offline: "cloud-off-outline", empty: "magnify" };

function findMatchingPins(pins, text) {
  if (text.trim() === "") return [];
  return pins
    .filter((pin) => matchesSearch(`${pin.title} ${pin.subtitle ?? ""}`, text))
    .slice(0, MAX_OWN_MATCH_COUNT);
}

/** Finds the map's own pins, offline too, and addresses from the server. */
export default function MapSearch({ pins, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState("");
  const { phase, results, isLoading, message, retrySearch } =
    useAddressSearch(text);

  const matches = [
    ...findMatchingPins(pins, text),
    ...results.map(toAddressPin),
  ];
  const hasMessage =
    phase === "empty" ? matches.length === 0 : Boolean(message);
  const hasFailed = phase === "failed";

  function handleSelect(pin) {
    Keyboard.dismiss();
    setText("");
    onSelect(pin);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View style={styles.field}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t("map.search.placeholder")}
          isLoading={isLoading}
          onSubmitEditing={() => matches[0] && handleSelect(matches[0])}
          testID="map-search"
        />
      </View>
      {matches.length > 0 || hasMessage ? (
        <View style={styles.results} testID="map-search-results">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          >
            {matches.map((pin) => (
              <PinRow key={pin.id} pin={pin} onPress={handleSelect} />
            ))}
            {hasMessage ? (
              <Banner
                isRounded
                style={!hasFailed && styles.hint}
                tone={hasFailed ? "danger" : "neutral"}
                icon={ICONS_BY_PHASE[phase]}
                message={message}
                action={
                  hasFailed
                    ? { label: t("common.retry"), onPress: retrySearch }
                    : null
                }
              />
            ) : null}
          </ScrollView>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  layer: { paddingHorizontal: spacing.lg },
  field: {
    marginTop: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  results: {
    flexShrink: 1,
    marginVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  hint: { borderWidth: 0, backgroundColor: colors.surface },
  list: { gap: spacing.xs, padding: spacing.md },
}));
