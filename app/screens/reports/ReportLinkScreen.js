import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Card from "../../../components/ui/Card";
import EmptyState from "../../../components/ui/EmptyState";
import ListRow from "../../../components/ui/ListRow";
import Screen from "../../../components/ui/Screen";
import SkeletonList from "../../../components/ui/SkeletonList";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useLinkedReport } from "../../../hooks/reports/useLinkedReport";
import { usePendingLink } from "../../../hooks/reports/usePendingLink";
import { useToast } from "../../../hooks/useToast";
import { getReadOnlyReason, isSubmittedVersionLinked } from "../../../domain/reports/reportRecords";
import { appendReportRoutes } from "../../navigation/linkRoutes";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import { getUpdateNotice } from "../../../domain/updateNotices";

const FAILURE_STATES = {
  offline: {
    icon: "cloud-offline-outline",
    title: "This report isn't on your phone yet",
    message: "It will open here as soon as you're back online.",
  },
  unreachable: {
    icon: "cloud-offline-outline",
    title: "Can't reach Parapet",
    message: "We'll keep trying, and the report will open here by itself.",
  },
  not_found: {
    icon: "hourglass-outline",
    title: "This report isn't available",
    message:
      "It may not have been uploaded yet, so we'll keep trying. If it doesn't open, ask the sender to have you added to the project.",
  },
  malformed: {
    icon: "unlink-outline",
    tone: "warning",
    title: "This link is damaged",
    message:
      "Part of it is missing. Ask the sender to share it again, or paste the whole link into the Projects search.",
  },
};

function getTargetName({ photoId, defectId }) {
  if (photoId) return "photo";
  return defectId ? "defect" : "finding";
}

/** `missingTargetName` is given when the phone has the report, but not the link's target. */
function describeFailure(failure, error, missingTargetName) {
  const subject = missingTargetName ? `That ${missingTargetName}` : "This report";
  const updateNotice = getUpdateNotice(error);
  if (updateNotice) {
    return {
      icon: "arrow-up-circle-outline",
      title: updateNotice.title,
      message: `${subject} opens after the update. ${updateNotice.instruction}`,
    };
  }
  return {
    ...FAILURE_STATES[failure],
    ...(missingTargetName && { title: `${subject} isn't on your phone yet` }),
  };
}

function ProjectsButton({ variant }) {
  const navigation = useNavigation();
  return <Button variant={variant} label="Go to projects" onPress={() => navigation.popToTop()} />;
}

function AccountCard() {
  const { user, signOut } = useAuth();
  const switchAccount = useAsyncAction(() => signOut());
  return (
    <Card layout="rows">
      <ListRow
        icon="person-circle-outline"
        title={`Signed in as ${user.name}`}
        subtitle={user.email}
      />
      <ListRow
        icon="swap-horizontal"
        color="link"
        title="Switch account"
        subtitle="The link and your unsent work are kept."
        onPress={switchAccount.run}
      />
    </Card>
  );
}

function LinkProgress({ link }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { report, hasTarget, openStoredCopy, error, isFetching, retry } = useLinkedReport(link);

  useEffect(() => {
    if (!report) return;
    if (!hasTarget)
      showToast({
        message: `That ${getTargetName(link)} isn't in this version of the report.`,
      });
    const isOwnDraft =
      report.authorId === user.id &&
      report.snapshotNumber === 0 &&
      !getReadOnlyReason(report, user);
    const isSubmittedVersion = isSubmittedVersionLinked(report, user);
    const target = { ...(hasTarget && link), isOwnDraft, isSubmittedVersion };
    navigation.reset({
      routes: appendReportRoutes(navigation.getState().routes, report, target),
    });
  }, [hasTarget, link, navigation, report, showToast, user]);

  if (!error) {
    return (
      <Screen>
        <SkeletonList />
      </Screen>
    );
  }

  const onlineFailure = error.code === "not_found" ? "not_found" : "unreachable";
  const failure = isOnline ? onlineFailure : "offline";
  const missingTargetName = openStoredCopy && getTargetName(link);
  const footer = (
    <ButtonRow>
      <Button icon="refresh" label="Try again" isLoading={isFetching} onPress={retry} />
      <ProjectsButton variant="secondary" />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        {...describeFailure(failure, error, missingTargetName)}
        actionLabel="Open the saved version"
        onAction={openStoredCopy}
      />
      {failure === "not_found" && <AccountCard />}
    </Screen>
  );
}

/** Opens the pending link's report, or says why it cannot yet. Leaving the screen consumes the link. */
export default function ReportLinkScreen({ navigation }) {
  const { pendingLink, consumeLink } = usePendingLink();
  useScreenHeader({ title: "Report" });
  useEffect(() => navigation.addListener("beforeRemove", consumeLink), [navigation, consumeLink]);

  if (!pendingLink) return <Screen />;
  if (!pendingLink.error)
    return <LinkProgress key={JSON.stringify(pendingLink)} link={pendingLink} />;
  return (
    <Screen footer={<ProjectsButton />}>
      <EmptyState {...FAILURE_STATES.malformed} />
    </Screen>
  );
}
