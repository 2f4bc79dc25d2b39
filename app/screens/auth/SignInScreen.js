import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import AuthLayout from "../../../components/auth/AuthLayout";
import ControlledTextField from "../../../components/form/ControlledTextField";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useDeletedAccounts } from "../../../hooks/auth/useDeletedAccounts";
import { useOpenPrivacyPolicy } from "../../../hooks/auth/useOpenPrivacyPolicy";
import { usePendingLink } from "../../../hooks/reports/usePendingLink";
import { getErrorMessage } from "../../../domain/errorMessages";
import { extractEmail } from "../../../domain/auth/signInInput";
import DeletedAccountNotices from "./DeletedAccountNotices";

const EMAIL_RULES = {
  validate: (text) =>
    Boolean(extractEmail(text)) || "Enter your work e-mail, like name@company.com.",
};

const FIELDS_BY_ERROR_CODE = {
  unknown_email: "email",
  validation_failed: "email",
  invalid_password: "password",
};

const RETURN_LABELS = { lock: "Back to unlock", session: "Not now" };

export default function SignInScreen({ navigation }) {
  const { lastEmail, signOutReason, returnTarget, requestCode, signInWithPassword, cancelSignIn } =
    useAuth();
  const { pendingLink } = usePendingLink();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const { control, formState, handleSubmit, setError, setFocus, getValues } = useForm({
    // lastEmail is cleared when its account turns out to be deleted.
    values: { email: lastEmail ?? "", password: "" },
    resetOptions: { keepDirtyValues: true },
  });
  const requestError = formState.errors.root?.request;
  const deletedUserId = useDeletedAccounts().find(({ isLastUser }) => isLastUser)?.userId;

  useEffect(() => {
    if (deletedUserId) navigation.navigate("DeletedAccount", { userId: deletedUserId });
  }, [deletedUserId, navigation]);

  function openCodeStep(isVerification) {
    const email = extractEmail(getValues("email"));
    navigation.navigate("SignInCode", { email, isVerification, requestedAt: Date.now() });
  }

  async function signIn({ email, password }) {
    if (isUsingPassword) return signInWithPassword(extractEmail(email), password);
    await requestCode(extractEmail(email));
    openCodeStep(false);
  }

  function handleError(error) {
    if (error.code === "email_unverified") return openCodeStep(true);
    setError(FIELDS_BY_ERROR_CODE[error.code] ?? "root.request", {
      message: getErrorMessage(error),
    });
  }

  const { run: runSignIn, isRunning } = useAsyncAction(signIn, handleError);
  const submitForm = handleSubmit(runSignIn);

  return (
    <AuthLayout
      title="Sign in"
      footer={<Button variant="plain" label="Privacy policy" onPress={openPrivacyPolicy} />}
    >
      {signOutReason && (
        <Banner
          {...(signOutReason === "account_deleted" && {
            tone: "success",
            icon: "checkmark-circle-outline",
          })}
          message={getErrorMessage({ code: signOutReason })}
        />
      )}
      <DeletedAccountNotices />
      {returnTarget === "session" && (
        <Banner
          tone="link"
          icon="time-outline"
          message="Sign in for another 30 days. Your work stays on this phone."
        />
      )}
      {pendingLink && (
        <Banner tone="link" icon="document-text-outline" message="Sign in to open the report." />
      )}
      <ControlledTextField
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label="Work e-mail"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={isUsingPassword ? "next" : "send"}
        onSubmitEditing={isUsingPassword ? () => setFocus("password") : submitForm}
      />
      {isUsingPassword && (
        <ControlledTextField
          control={control}
          name="password"
          rules={{ required: "Enter your password." }}
          label="Password"
          secureTextEntry
          autoFocus={getValues("email") !== ""}
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      )}
      {requestError && <Banner tone="error" message={requestError.message} />}
      <Button
        label={isUsingPassword ? "Sign in" : "E-mail me a code"}
        isLoading={isRunning}
        onPress={submitForm}
      />
      <Button
        variant="secondary"
        label={isUsingPassword ? "Use a code instead" : "Use my password"}
        isDisabled={isRunning}
        onPress={() => setIsUsingPassword(!isUsingPassword)}
      />
      {returnTarget && (
        <Button
          variant="plain"
          label={RETURN_LABELS[returnTarget]}
          isDisabled={isRunning}
          onPress={() => cancelSignIn()}
        />
      )}
    </AuthLayout>
  );
}
