import { useState } from "react";
import { useForm } from "react-hook-form";

import ControlledTextField from "../../../components/form/ControlledTextField";
import SwitchRow from "../../../components/form/SwitchRow";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import Screen from "../../../components/ui/Screen";
import { LIMITS } from "../../../constants/catalog";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useSavePassword } from "../../../hooks/settings/useSavePassword";
import { useSession } from "../../../hooks/useSession";
import { useToast } from "../../../hooks/useToast";
import { getErrorMessage } from "../../../domain/errorMessages";
import { extractCode } from "../../../domain/auth/signInInput";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import ConnectionBanner from "../ConnectionBanner";
import PasswordProofField from "./PasswordProofField";

const TOO_SHORT_MESSAGE = `Use at least ${LIMITS.minPasswordLength} characters.`;
const PASSWORD_RULES = {
  required: TOO_SHORT_MESSAGE,
  minLength: { value: LIMITS.minPasswordLength, message: TOO_SHORT_MESSAGE },
};

const isProofError = ({ fields }) => Boolean(fields?.code || fields?.currentPassword);

function getProofErrorMessage({ code, fields }) {
  if (fields?.currentPassword) return "That isn't your current password. Try again, or use a code.";
  if (fields?.code) return getErrorMessage({ code: "invalid_code" });
  return code === "rate_limited" ? getErrorMessage({ code }) : null;
}

export default function PasswordScreen({ navigation }) {
  const { user } = useSession();
  const { requestCode } = useAuth();
  const savePassword = useSavePassword();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { control, handleSubmit, setError, resetField } = useForm({
    defaultValues: { proof: "", password: "" },
  });
  useScreenHeader({ title: user.hasPassword ? "Change password" : "Set a password" });

  const hasProofField = user.hasPassword || isCodeSent;

  const submitForm = useAsyncAction(
    handleSubmit(async ({ proof, password }) => {
      const proofFields = isCodeSent ? { code: extractCode(proof) } : { currentPassword: proof };
      try {
        await savePassword(password, hasProofField ? proofFields : {});
      } catch (error) {
        // Only the server knows whether the sign-in's code is still fresh enough to be the proof.
        if (hasProofField || !isProofError(error)) throw error;
        await requestCode(user.email);
        return showCodeField();
      }
      showToast({
        message: user.hasPassword
          ? "Password changed. You're signed out everywhere else."
          : "Password saved",
      });
      navigation.goBack();
    }),
    (error) => {
      const proofMessage = hasProofField && getProofErrorMessage(error);
      if (proofMessage) setError("proof", { message: proofMessage });
      else setError("password", { message: getErrorMessage(error) });
    },
  );

  function showCodeField() {
    resetField("proof");
    setIsCodeSent(true);
  }

  return (
    <Screen
      footer={
        <Button label="Save password" isLoading={submitForm.isRunning} onPress={submitForm.run} />
      }
    >
      {!isOnline && <ConnectionBanner message="Saving a password needs a connection." />}
      <AppText color="textSecondary">
        {user.hasPassword
          ? "Changing your password signs you out on your other phones and browsers. Unsent work stays on them."
          : "With a password you can sign in without waiting for an e-mail. We may e-mail you a code first, to check that it's you."}
      </AppText>
      {hasProofField && (
        <PasswordProofField
          control={control}
          isCodeSent={isCodeSent}
          isPasswordVisible={isPasswordVisible}
          onCodeSent={showCodeField}
        />
      )}
      <ControlledTextField
        control={control}
        name="password"
        rules={PASSWORD_RULES}
        label="New password"
        hint={`${LIMITS.minPasswordLength} characters or more`}
        secureTextEntry={!isPasswordVisible}
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!user.hasPassword}
        returnKeyType="done"
        onSubmitEditing={submitForm.run}
      />
      <Card layout="rows">
        <SwitchRow
          title="Show password"
          value={isPasswordVisible}
          onChange={setIsPasswordVisible}
        />
      </Card>
    </Screen>
  );
}
