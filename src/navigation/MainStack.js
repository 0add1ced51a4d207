import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";

import useUserScope from "~/hooks/useUserScope";

import Header from "./Header";
import { getMenuSections, getRoutes } from "./routes";

const Stack = createNativeStackNavigator();

function getScreenOptions({ route }) {
  return {
    header: (props) => <Header {...props} />,
    animation: route.params?.isTopLevel ? "none" : "default",
  };
}

export default function MainStack() {
  const { t } = useTranslation();
  const { role } = useUserScope();

  return (
    <Stack.Navigator
      initialRouteName={getMenuSections(role)[0][0].name}
      screenOptions={getScreenOptions}
    >
      {getRoutes(role).map(({ name, component, titleKey, options, getId }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          getId={getId}
          options={{ title: t(titleKey), ...options }}
        />
      ))}
    </Stack.Navigator>
  );
}
