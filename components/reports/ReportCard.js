import { View } from "react-native";

import { LAYOUT } from "../../styles/theme";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ReportStateBadge from "./ReportStateBadge";

/** A report in a project tab. `children` summarise its content. */
export default function ReportCard({ report, title, subtitle, onPress, children }) {
  const isSettled = report.state !== "draft" && report.isOnServer && !report.isBeingRevised;
  return (
    <Card onPress={onPress}>
      <View style={LAYOUT.row}>
        <View style={LAYOUT.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {isSettled ? (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        ) : (
          <ReportStateBadge report={report} />
        )}
      </View>
      {children}
    </Card>
  );
}
