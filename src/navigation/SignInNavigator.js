import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import SignIn from "~/scenes/SignIn";
import SignInCode from "~/scenes/SignInCode";
import { createNavigationTheme, useTheme } from "~/theme";

const Stack = createNativeStackNavigator();

export default function SignInNavigator() {
  return (
    <NavigationContainer theme={createNavigationTheme(useTheme())}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignIn} />
        <Stack.Screen name="SignInCode" component={SignInCode} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
