import Banner from "../../../components/ui/Banner";
import { useInterruptedImport } from "../../../hooks/capture/useInterruptedImport";
import { describeInterruptedImport } from "../../../domain/capture/captureMessages";

export default function InterruptedImportBanner({ projectId, style }) {
  const { progress, dismissImport } = useInterruptedImport(projectId);
  if (!progress) return null;
  return (
    <Banner
      title="An import didn't finish."
      message={describeInterruptedImport(progress)}
      actionLabel="OK"
      onAction={dismissImport}
      style={style}
    />
  );
}
