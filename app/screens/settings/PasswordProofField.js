import ControlledTextField from "../../../components/form/ControlledTextField";
import Button from "../../../components/ui/Button";
import { CODE_LENGTH, extractCode } from "../../../domain/auth/signInInput";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useToast } from "../../../hooks/useToast";

const CODE_RULES = {
  validate: (text) =>
    extractCode(text).length === CODE_LENGTH || `Enter all ${CODE_LENGTH} digits.`,
};

/** The form field `proof`: the current password or, once `isCodeSent`, a mailed code. */
export default function PasswordProofField({ control, isCodeSent, isPasswordVisible, onCodeSent }) {
  const { user, requestCode } = useAuth();
  const showToast = useToast();
  const sendCode = useAsyncAction(async () => {
    await requestCode(user.email);
    if (isCodeSent) showToast({ message: "We sent you a new code." });
    onCodeSent();
  });

  const fieldProps = isCodeSent
    ? {
        rules: CODE_RULES,
        label: `${CODE_LENGTH}-digit code`,
        hint: `We sent it to ${user.email}. It works for 10 minutes.`,
        inputMode: "numeric",
        autoComplete: "one-time-code",
      }
    : {
        rules: { validate: (text) => text !== "" || "Enter your current password." },
        label: "Current password",
        secureTextEntry: !isPasswordVisible,
        autoComplete: "current-password",
      };
  return (
    <>
      <ControlledTextField
        key={fieldProps.label}
        control={control}
        name="proof"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        {...fieldProps}
      />
      <Button
        variant="plain"
        label={isCodeSent ? "Send a new code" : "Forgot it? E-mail me a code"}
        isLoading={sendCode.isRunning}
        onPress={sendCode.run}
      />
    </>
  );
}
