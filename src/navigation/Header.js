import { DrawerActions } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import ChatShortcut from "~/containers/ChatShortcut";
import SyncBanner from "~/containers/SyncBanner";
import { createThemedStyles } from "~/theme";

const MAX_TITLE_FONT_SCALE = 1.3;

function NavigationButton({ navigation, isTopLevel, isDismissable }) {
  const { t } = useTranslation();
  if (isTopLevel) {
    return (
      <IconButton
        variant="header"
        icon="menu"
        accessibilityLabel={t("shell.openMenu")}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        testID="open-menu"
      />
    );
  }
  return (
    <IconButton
      variant="header"
      icon={isDismissable ? "close" : "arrow-left"}
      accessibilityLabel={t(isDismissable ? "common.close" : "common.back")}
      onPress={() => navigation.goBack()}
      testID="go-back"
    />
  );
}

export default function Header({ navigation, route, options, back }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTopLevel = !back || Boolean(route.params?.isTopLevel);
  const titleProps = {
    color: "onHeader",
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
  };

  return (
    <View>
      <View style={[styles.frame, { paddingTop: insets.top }]}>
        <View style={styles.bar}>
          <NavigationButton
            navigation={navigation}
            isTopLevel={isTopLevel}
            isDismissable={options.isDismissable}
          />
          <View style={styles.titles}>
            <Text
              {...titleProps}
              variant={options.subtitle ? "title" : "heading"}
              weight="semiBold"
              role="heading"
              testID="header-title"
            >
              {options.title}
            </Text>
            {options.subtitle ? (
              <Text {...titleProps} variant="small">
                {options.subtitle}
              </Text>
            ) : null}
          </View>
          {options.actions?.filter(Boolean).map(({ label, ...action }) => (
            <IconButton
              key={action.icon}
              variant="header"
              accessibilityLabel={label}
              {...action}
            />
          ))}
          {isTopLevel && route.name !== "Inbox" ? <ChatShortcut /> : null}
        </View>
      </View>
      {route.name === "Sync" ? null : (
        <SyncBanner onReview={() => navigation.navigate("Sync")} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: { backgroundColor: colors.header },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, paddingLeft: spacing.xs, paddingVertical: spacing.xs },
}));
