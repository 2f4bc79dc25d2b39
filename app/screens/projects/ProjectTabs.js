import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import Icon from "../../../components/ui/Icon";
import { useSession } from "../../../hooks/useSession";
import { FONTS, useColors } from "../../../styles/theme";
import DailyReportsTab from "../dailyReports/DailyReportsTab";
import InspectionsTab from "../inspections/InspectionsTab";
import PhotosTab from "../photos/PhotosTab";
import TakeoffsTab from "../takeoffs/TakeoffsTab";
import { useTabBarStyle } from "./useTabBarStyle";

const Tab = createBottomTabNavigator();

const TABS = [
  { name: "Inspections", label: "Inspections", icon: "clipboard", Component: InspectionsTab },
  { name: "DailyReports", label: "Daily reports", icon: "calendar", Component: DailyReportsTab },
  { name: "Takeoffs", label: "Takeoffs", icon: "calculator", Component: TakeoffsTab },
  { name: "Photos", label: "Photos", icon: "images", Component: PhotosTab },
];

const FIRST_TABS_BY_ROLE = { foreman: "DailyReports", estimator: "Takeoffs" };

export default function ProjectTabs({ project }) {
  const colors = useColors();
  const tabBarStyle = useTabBarStyle();
  const { user } = useSession();
  return (
    <Tab.Navigator
      initialRouteName={FIRST_TABS_BY_ROLE[user.role]}
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 16,
          letterSpacing: -0.1,
        },
        tabBarStyle,
      }}
    >
      {TABS.map(({ name, label, icon, Component }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? "link" : "textSecondary"}
              />
            ),
          }}
        >
          {() => <Component project={project} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
