import { useState } from "react";

import ProfileCard from "../../../components/settings/ProfileCard";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import { useOpenPrivacyPolicy } from "../../../hooks/auth/useOpenPrivacyPolicy";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import UploadSummaryCard from "../uploads/UploadSummaryCard";
import { canWriteRecords } from "../../../domain/permissions";
import AccountNotices from "./AccountNotices";
import NotificationSettings from "./NotificationSettings";
import PhoneSettings from "./PhoneSettings";
import SignOutSheet from "./SignOutSheet";

export default function SettingsScreen({ navigation }) {
  const { system } = useServices();
  const { user, org } = useSession();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const { appVersion, buildNumber } = system.getDeviceInfo();
  const canWrite = canWriteRecords(user);
  const passwordTitle = user.hasPassword ? "Change password" : "Set a password";
  useScreenHeader({ title: "Settings" });

  return (
    <Screen>
      <ProfileCard user={user} org={org} />
      <AccountNotices />
      <UploadSummaryCard />

      <SectionTitle>Notify me when</SectionTitle>
      <NotificationSettings canWrite={canWrite} />

      <SectionTitle>This phone</SectionTitle>
      <PhoneSettings
        canWrite={canWrite}
        onReportProblem={() => navigation.navigate("ReportProblem")}
      />

      <SectionTitle>Account</SectionTitle>
      <Card layout="rows">
        <ListRow
          aria-label={passwordTitle}
          title={passwordTitle}
          onPress={() => navigation.navigate("Password")}
        />
        <ListRow aria-label="Privacy policy" title="Privacy policy" onPress={openPrivacyPolicy} />
        <ListRow
          aria-label="Sign out"
          title="Sign out"
          color="link"
          trailing={null}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          aria-label="Delete account"
          title="Delete account"
          color="error"
          trailing={null}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Card>

      <AppText variant="small" color="textSecondary" isCentered>
        {`Signed in as ${user.email}\nParapet ${appVersion} (${buildNumber})`}
      </AppText>
      <SignOutSheet isVisible={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
