import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyState from "~/components/EmptyState";
import RadioRow from "~/components/RadioRow";
import SearchField from "~/components/SearchField";
import { matchesSearch } from "~/lib/format";
import { createThemedStyles } from "~/theme";

export default function OptionList({
  options,
  value,
  onSelect,
  isSearchable,
  emptyMessage,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState("");

  if (options.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="playlist-remove"
        tone="neutral"
        title={emptyMessage ?? t("common.noOptions")}
      />
    );
  }

  const matchingOptions = options.filter(({ label, description }) =>
    matchesSearch(`${label} ${description ?? ""}`, query),
  );

  return (
    <>
      {isSearchable ? (
        <SearchField
          value={query}
          onChangeText={setQuery}
          testID="option-search"
        />
      ) : null}
      <View role="radiogroup" style={styles.list}>
        {matchingOptions.map(
          ({
            value: optionValue,
            label,
            description,
            trailing,
            ...rowProps
          }) => (
            <RadioRow
              key={String(optionValue)}
              title={label}
              subtitle={description}
              isSelected={optionValue === value}
              onPress={() => onSelect(optionValue)}
              {...(trailing && optionValue !== value && { trailing })}
              {...rowProps}
            />
          ),
        )}
      </View>
      {matchingOptions.length === 0 ? (
        <EmptyState
          isCompact
          icon="magnify"
          tone="neutral"
          title={t("common.noMatches")}
          message={t("common.noMatchesHint")}
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.xs },
}));
