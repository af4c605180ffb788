import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { StyleSheet } from "react-native";
import { GlyphButton } from "@/components/button/GlyphButton";
import { AppIcon } from "@/components/themed/AppIcon";
import { i18n } from "@/constants/i18n";
import { ICON_SIZE, SPACING } from "@/constants/sizes";
import { FONTS, TEXT_VARIANTS } from "@/constants/typography";
import { usePalette } from "@/contexts/AppearanceContext";
import { useDueCountQuery } from "@/hooks/queries/due/useDueQuery";
import { TAB_ROUTES } from "./routes";

const MAX_BADGE_COUNT = 99;
const Tab = createBottomTabNavigator();

export function TabNavigator({ navigation }) {
  const palette = usePalette();
  const { data: dueCount } = useDueCountQuery();

  const sharedOptions = {
    headerTitleAlign: "center",
    headerTitleStyle: TEXT_VARIANTS.heading,
    headerTitleAllowFontScaling: false,
    headerShadowVisible: false,
    tabBarStyle: styles.tabBar,
    tabBarLabelStyle: styles.tabLabel,
    tabBarInactiveTintColor: palette.textMuted,
    tabBarBackground: () => (
      <BlurView
        tint={
          palette.colorScheme === "dark" ? "systemChromeMaterialDark" : "systemChromeMaterialLight"
        }
        intensity={100}
        style={StyleSheet.absoluteFill}
      />
    ),
  };
  const optionsByRoute = {
    Items: {
      headerRight: () => (
        <GlyphButton
          icon="plus"
          size={ICON_SIZE.large}
          label={i18n.t("items.add")}
          onPress={() => navigation.navigate("ItemEdit", {})}
          style={styles.headerButton}
        />
      ),
    },
    Due: dueCount > 0 && {
      tabBarBadge: dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount,
      tabBarBadgeStyle: [styles.badge, { color: palette.textOnFill }],
      tabBarAccessibilityLabel: i18n.t("tabs.dueWithCount", { count: dueCount }),
    },
  };

  return (
    <Tab.Navigator screenOptions={sharedOptions}>
      {Object.entries(TAB_ROUTES).map(([name, { titleKey, icon, getComponent }]) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title: i18n.t(titleKey),
            tabBarIcon: ({ focused, size }) => (
              <AppIcon name={icon} size={size} color={focused ? "accent" : "textMuted"} />
            ),
            ...optionsByRoute[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: "absolute" },
  tabLabel: { fontFamily: FONTS.medium, lineHeight: 13, flexShrink: 0 },
  badge: { fontFamily: FONTS.semibold, fontSize: 11, end: -9 },
  headerButton: { marginRight: SPACING.sm },
});
