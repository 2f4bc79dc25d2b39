import { useEffect, useState } from "react";

import AuthLayout from "../../../components/auth/AuthLayout";
import TextField from "../../../components/form/TextField";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuth } from "../../../hooks/auth/useAuth";
import { usePersistedCodeRequest } from "../../../hooks/auth/useCodeRequest";
import { useToast } from "../../../hooks/useToast";
import { getErrorMessage } from "../../../domain/errorMessages";
import { CODE_LENGTH, extractCode } from "../../../domain/auth/signInInput";

export default function SignInCodeScreen({ navigation, route }) {
  const { email, isVerification } = route.params;
  const { requestCode, signInWithCode, verifyEmail } = useAuth();
  const { clearCodeRequest } = usePersistedCodeRequest(route.params);
  const showToast = useToast();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState(null);
  const showError = (error) => setErrorMessage(getErrorMessage(error));

  useEffect(() => navigation.addListener("beforeRemove", clearCodeRequest));

  const signIn = useAsyncAction(async (enteredCode) => {
    if (enteredCode.length !== CODE_LENGTH)
      return setErrorMessage(`Enter all ${CODE_LENGTH} digits.`);
    await (isVerification ? verifyEmail : signInWithCode)(email, enteredCode);
    await clearCodeRequest();
  }, showError);

  const resendCode = useAsyncAction(async () => {
    await requestCode(email);
    navigation.setParams({ requestedAt: Date.now() });
    changeCode("");
    showToast({ message: "We sent you a new code." });
  }, showError);

  function changeCode(text) {
    const enteredCode = extractCode(text);
    setCode(enteredCode);
    setErrorMessage(null);
    if (enteredCode.length === CODE_LENGTH && enteredCode !== code) signIn.run(enteredCode);
  }

  return (
    <AuthLayout title={isVerification ? "Verify your e-mail" : "Check your e-mail"}>
      <AppText color="textSecondary">
        We sent a code to <AppText weight="semibold">{email}</AppText>. It works for 10 minutes.
      </AppText>
      <TextField
        label={`${CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={changeCode}
        error={errorMessage}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={{ fontSize: 22, letterSpacing: 6 }}
      />
      <Button label="Continue" isLoading={signIn.isRunning} onPress={() => signIn.run(code)} />
      <ButtonRow>
        <Button
          variant="plain"
          label="Send a new code"
          isLoading={resendCode.isRunning}
          onPress={resendCode.run}
        />
        <Button variant="plain" label="Change e-mail" onPress={navigation.goBack} />
      </ButtonRow>
    </AuthLayout>
  );
}
