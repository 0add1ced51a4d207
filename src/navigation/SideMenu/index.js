import {
  CommonActions,
  getFocusedRouteNameFromRoute,
} from "@react-navigation/native";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Divider from "~/components/Divider";
import SyncIndicator from "~/containers/SyncIndicator";
import useServices from "~/hooks/useServices";
import useSignOut from "~/hooks/useSignOut";
import useUserScope from "~/hooks/useUserScope";
import { createThemedStyles } from "~/theme";

import { getMenuSections } from "../routes";
import MenuItem from "./MenuItem";
import ProfileHeader from "./ProfileHeader";

export default function SideMenu({ navigation, state }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { navigationRef } = useServices();
  const requestSignOut = useSignOut();
  const sections = getMenuSections(useUserScope().role);
  const homeName = sections[0][0].name;
  const focusedName = getFocusedRouteNameFromRoute(state.routes[0]) ?? homeName;

  /** Home stays at the bottom of the stack, so Android's back button returns to it. */
  function openTopLevelRoute(name) {
    navigation.closeDrawer();
    if (name === focusedName) {
      return;
    }
    const [homeRoute] = navigationRef.getRootState().routes[0].state.routes;
    const routes =
      name === homeName
        ? [homeRoute]
        : [homeRoute, { name, params: { isTopLevel: true } }];
    navigationRef.dispatch(
      CommonActions.reset({ index: routes.length - 1, routes }),
    );
  }

  function openSync() {
    navigation.closeDrawer();
    navigationRef.navigate("Sync");
  }

  return (
    <View style={styles.menu} testID="side-menu">
      <ProfileHeader onPressStatus={() => openTopLevelRoute("Status")} />
      <ScrollView contentContainerStyle={styles.items}>
        {sections.map((routes, index) => (
          <Fragment key={routes[0].name}>
            {index > 0 ? <Divider style={styles.divider} /> : null}
            {routes.map(({ name, titleKey, menu: { icon, Accessory } }) => (
              <MenuItem
                key={name}
                icon={icon}
                label={t(titleKey)}
                isSelected={name === focusedName}
                onPress={() => openTopLevelRoute(name)}
                testID={`menu-${name.toLowerCase()}`}
              >
                {Accessory ? <Accessory /> : null}
              </MenuItem>
            ))}
          </Fragment>
        ))}
        <MenuItem
          icon="logout"
          label={t("shell.signOut.action")}
          onPress={requestSignOut}
          testID="menu-sign-out"
        />
      </ScrollView>
      <Divider />
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <SyncIndicator onPress={openSync} testID="sync-indicator" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  menu: { flex: 1, backgroundColor: colors.surface },
  items: { padding: spacing.md },
  divider: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
