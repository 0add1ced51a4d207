import { createDrawerNavigator } from "@react-navigation/drawer";
import { NavigationContainer } from "@react-navigation/native";
import { useWindowDimensions } from "react-native";

import useServices from "~/hooks/useServices";
import { createNavigationTheme, useTheme } from "~/theme";

import MainStack from "./MainStack";
import SideMenu from "./SideMenu";

const Drawer = createDrawerNavigator();
const MAX_DRAWER_WIDTH = 312;

export default function MainNavigator({ onReady }) {
  const theme = useTheme();
  const { navigationRef } = useServices();
  const { width } = useWindowDimensions();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      onReady={onReady}
    >
      <Drawer.Navigator
        drawerContent={(props) => <SideMenu {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: "front",
          overlayColor: theme.colors.backdrop,
          drawerStyle: {
            width: Math.min(width * 0.85, MAX_DRAWER_WIDTH),
            borderTopRightRadius: 0,
            borderBottomRightRadius: 0,
          },
          // On iOS the stack's back gesture starts at the same edge. A swipe still closes the menu.
          swipeEdgeWidth: 0,
        }}
      >
        <Drawer.Screen name="Main" component={MainStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
