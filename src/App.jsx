import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useMemo, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { OverlayHost } from "@/components/dialog/OverlayHost";
import { i18n } from "@/constants/i18n";
import { FONT_ASSETS } from "@/constants/typography";
import { AppearanceProvider } from "@/contexts/AppearanceContext";
import { CalendarContext } from "@/contexts/CalendarContext";
import { DeviceContext, useDevice } from "@/contexts/DeviceContext";
import { MessageProvider } from "@/contexts/MessageContext";
import { ServicesContext } from "@/contexts/ServicesContext";
import { getErrorText } from "@/errors/errorText";
import { createQueryClient } from "@/hooks/queries/queryClient";
import { useSettings } from "@/hooks/queries/settings/useSettingsQuery";
import { useStartupQuery } from "@/hooks/queries/useStartupQuery";
import { useToday } from "@/hooks/useToday";
import { RootNavigator } from "@/navigation/RootNavigator";
import { getExpiringRange } from "@/rules/warranty";
import { FatalErrorScreen } from "@/screens/startup/FatalErrorScreen";

// Resetting the boundary remounts the navigator, which starts on Items.
function RenderErrorFallback({ resetErrorBoundary }) {
  return (
    <FatalErrorScreen
      errorText={i18n.t("errors.renderFailed")}
      actionLabel={i18n.t("common.backToItems")}
      onAction={resetErrorBoundary}
    />
  );
}

function RunningApp() {
  const today = useToday();
  const { appearance, expiringWindowDays } = useSettings();
  const calendar = useMemo(
    () => ({ today, expiringRange: getExpiringRange(today, expiringWindowDays) }),
    [today, expiringWindowDays],
  );

  return (
    <AppearanceProvider appearance={appearance}>
      <CalendarContext value={calendar}>
        <ErrorBoundary FallbackComponent={RenderErrorFallback}>
          <MessageProvider>
            <OverlayHost>
              <RootNavigator />
            </OverlayHost>
          </MessageProvider>
        </ErrorBoundary>
      </CalendarContext>
    </AppearanceProvider>
  );
}

// Renders nothing, under the splash screen, until the fonts and the database are ready.
function Startup() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { data: serviceContext, error, refetch } = useStartupQuery(useDevice());
  if (!areFontsLoaded && !fontError) return null;

  if (error) {
    return (
      <AppearanceProvider appearance="system">
        <FatalErrorScreen
          errorText={getErrorText(error, "databaseUnavailable")}
          actionLabel={i18n.t("common.tryAgain")}
          onAction={refetch}
        />
      </AppearanceProvider>
    );
  }
  if (!serviceContext) return null;
  return (
    <ServicesContext value={serviceContext}>
      <RunningApp />
    </ServicesContext>
  );
}

// `device` is the app's whole interface to the phone. The entry point builds it.
export function App({ device }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <QueryClientProvider client={queryClient}>
            <Startup />
          </QueryClientProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
