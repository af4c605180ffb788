import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, useState } from "react";
import { BarButton } from "@/components/button/BarButton";
import { AlertFailureReporter } from "@/components/reminder/AlertFailureReporter";
import { i18n } from "@/constants/i18n";
import { createNavigationTheme } from "@/constants/libraryThemes";
import { FONTS } from "@/constants/typography";
import { usePalette } from "@/contexts/AppearanceContext";
import { useLaunchTasks } from "@/hooks/useLaunchTasks";
import { isPresentedModally, MODAL_ROUTES, PUSHED_ROUTES } from "./routes";
import { ScreenOverlays } from "./ScreenOverlays";
import { TabNavigator } from "./TabNavigator";
import { useAlertNavigation } from "./useAlertNavigation";

const Stack = createNativeStackNavigator();

const renderScreenLayout = (layoutProps) => <ScreenOverlays {...layoutProps} />;

// An alert can push an item on top of a modal form. It then has no back button, so it gets "Close".
function getPushedScreenOptions(titleKey, { navigation, route }) {
  const title = i18n.t(titleKey);
  if (!isPresentedModally(navigation.getState(), route)) return { title };
  return {
    title,
    headerLeft: () => <BarButton label={i18n.t("common.close")} onPress={navigation.goBack} />,
  };
}

export function RootNavigator() {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const runLaunchTasks = useLaunchTasks();
  useAlertNavigation(navigationRef, isReady);

  function handleReady() {
    runLaunchTasks();
    setIsReady(true);
  }

  const screenOptions = {
    headerTitleAlign: "center",
    headerTitleStyle: { fontFamily: FONTS.semibold, fontSize: 17, color: palette.text },
    headerTintColor: palette.accent,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: "minimal",
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={handleReady}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: i18n.t("common.back") }}
        />
        {Object.entries(PUSHED_ROUTES).map(([name, { titleKey, getComponent }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={(screen) => getPushedScreenOptions(titleKey, screen)}
          />
        ))}
        {Object.entries(MODAL_ROUTES).map(([name, getComponent]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{
              headerShown: false,
              presentation: name === "AttachmentViewer" ? "fullScreenModal" : "modal",
            }}
          />
        ))}
      </Stack.Navigator>
      {isReady && <AlertFailureReporter />}
    </NavigationContainer>
  );
}
