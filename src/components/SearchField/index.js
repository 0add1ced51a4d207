import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import TextField from "~/components/TextField";
import { createThemedStyles, useTheme } from "~/theme";

export default function SearchField({
  value,
  onChangeText,
  placeholder,
  isLoading = false,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const prompt = placeholder ?? t("common.search");

  return (
    <TextField
      role="searchbox"
      accessibilityLabel={fieldProps.label ?? prompt}
      placeholder={prompt}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxFontSizeMultiplier={1.4}
      boxStyle={styles.box}
      inputStyle={styles.input}
      leading={
        <View style={styles.leading}>
          {isLoading ? (
            <ActivityIndicator
              aria-label={t("common.loading")}
              color={colors.primary}
            />
          ) : (
            <Icon name="magnify" size={22} color="secondary" />
          )}
        </View>
      }
      trailing={
        value ? (
          <IconButton
            icon="close"
            accessibilityLabel={t("common.clearSearch")}
            onPress={() => onChangeText("")}
          />
        ) : null
      }
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  box: { borderRadius: radii.sheet },
  leading: { width: 22, marginLeft: 14 },
  input: { paddingHorizontal: spacing.sm },
}));
