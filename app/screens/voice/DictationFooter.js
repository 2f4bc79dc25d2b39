import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import DictateButton from "../../../components/voice/DictateButton";
import ActiveRecording from "./ActiveRecording";

/** An editor's footer: the controls of `dictation`, and the main Button with `buttonProps`. */
export default function DictationFooter({ dictation, ...buttonProps }) {
  return (
    <>
      {dictation.isRecording && <ActiveRecording />}
      <ButtonRow>
        <DictateButton dictation={dictation} />
        <Button {...buttonProps} />
      </ButtonRow>
    </>
  );
}
