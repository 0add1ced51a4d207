import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";

import Text from "~/components/Text";
import { createThemedStyles, useTheme } from "~/theme";

const Tab = createMaterialTopTabNavigator();

function TabLabel({ focused, children }) {
  return (
    <Text
      variant="secondary"
      weight="semiBold"
      color={focused ? "primary" : "secondary"}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
    >
      {children}
    </Text>
  );
}

/** `tabs` are `{ name, title, component, testID }`. Swiping is off, because the tabs' content pans sideways. */
export default function TopTabs({ tabs }) {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <Tab.Navigator
      screenOptions={{
        lazy: true,
        swipeEnabled: false,
        tabBarLabel: TabLabel,
        tabBarStyle: styles.bar,
        tabBarItemStyle: styles.item,
        tabBarIndicatorStyle: styles.indicator,
        tabBarPressColor: tones.primary.container,
      }}
    >
      {tabs.map(({ name, title, component, testID }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, tabBarButtonTestID: testID }}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: "none",
    elevation: 0,
    shadowOpacity: 0,
  },
  item: { paddingHorizontal: spacing.xs },
  indicator: { height: 3, backgroundColor: colors.primary },
}));
