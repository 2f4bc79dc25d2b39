import { useForm } from "react-hook-form";

import ControlledTextField from "../../../components/form/ControlledTextField";
import AppText from "../../../components/ui/AppText";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import IconTile from "../../../components/ui/IconTile";
import ListRow from "../../../components/ui/ListRow";
import Screen from "../../../components/ui/Screen";
import { extractEmail } from "../../../domain/auth/signInInput";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useSession } from "../../../hooks/useSession";
import { useUnsyncedWork } from "../../../hooks/uploads/useUnsyncedWork";
import { getErrorMessage } from "../../../domain/errorMessages";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import ConnectionBanner from "../ConnectionBanner";
import UnsyncedWorkWarning from "./UnsyncedWorkWarning";

export default function DeleteAccountScreen({ navigation }) {
  const { user, org } = useSession();
  const { deleteAccount } = useAuth();
  const { data: unsyncedCounts } = useUnsyncedWork();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: "" } });
  useScreenHeader({ title: "Delete account" });

  const validateEmail = (email) =>
    extractEmail(email) === user.email || `That doesn't match ${user.email}.`;
  const submitForm = useAsyncAction(
    handleSubmit(({ email }) => deleteAccount(email)),
    (error) => setError("email", { message: getErrorMessage(error) }),
  );

  return (
    <Screen
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          isLoading={submitForm.isRunning}
          onPress={submitForm.run}
        />
      }
    >
      {!isOnline && <ConnectionBanner message="Deleting your account needs a connection." />}
      {org.isOnlyAdmin && (
        <Banner
          icon="key-outline"
          title="You're the only admin."
          message={`Without you, nobody can manage ${org.name}'s users and projects. Make someone else an admin in the console first.`}
        />
      )}
      <UnsyncedWorkWarning
        tone="error"
        counts={unsyncedCounts}
        consequence="If you delete your account now, that work never reaches your organisation."
        actionLabel="Review"
        onAction={() => navigation.navigate("Uploads")}
      />
      <AppText role="heading" variant="title">
        {"This can't be undone"}
      </AppText>
      <Card layout="rows">
        <ListRow
          leading={<IconTile icon="trash" tone="error" />}
          title="What is erased"
          subtitle="Your name, e-mail address and password. You're signed out everywhere."
        />
        <ListRow
          leading={<IconTile icon="documents" tone="neutral" />}
          title="What your organisation keeps"
          subtitle="Your reports, photos, voice notes and comments, under the name “Former user”."
        />
      </Card>
      <ControlledTextField
        control={control}
        name="email"
        rules={{ validate: validateEmail }}
        label="Type your e-mail to confirm"
        hint={`You're signed in as ${user.email}.`}
        keyboardType="email-address"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
