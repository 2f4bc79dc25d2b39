import { useState } from "react";
import { useForm } from "react-hook-form";

import ControlledTextField from "../../../components/form/ControlledTextField";
import SwitchRow from "../../../components/form/SwitchRow";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import OfflineBanner from "../../../components/ui/OfflineBanner";
import Screen from "../../../components/ui/Screen";
import { LIMITS } from "../../../constants/catalog";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useSavePassword } from "../../../hooks/settings/useSavePassword";
import { useSession } from "../../../hooks/useSession";
import { useToast } from "../../../hooks/useToast";
import { getErrorMessage } from "../../../domain/errorMessages";
import { useScreenHeader } from "../../navigation/useScreenHeader";

const TOO_SHORT_MESSAGE = `Use at least ${LIMITS.minPasswordLength} characters.`;
const PASSWORD_RULES = {
  required: TOO_SHORT_MESSAGE,
  minLength: { value: LIMITS.minPasswordLength, message: TOO_SHORT_MESSAGE },
};

export default function PasswordScreen({ navigation }) {
  const { user } = useSession();
  const savePassword = useSavePassword();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { password: "" } });
  useScreenHeader({ title: user.hasPassword ? "Change password" : "Set a password" });

  const submitForm = useAsyncAction(
    handleSubmit(async ({ password }) => {
      await savePassword(password);
      showToast({ message: "Password saved" });
      navigation.goBack();
    }),
    (error) => setError("password", { message: getErrorMessage(error) }),
  );

  return (
    <Screen
      footer={
        <Button label="Save password" isLoading={submitForm.isRunning} onPress={submitForm.run} />
      }
    >
      {!isOnline && <OfflineBanner message="Saving a password needs a connection." />}
      <AppText color="textSecondary">
        With a password you can sign in without waiting for an e-mail. A code always works too.
      </AppText>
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
        autoFocus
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
