import Screen from "../../../components/ui/Screen";
import { findDefectByPhoto } from "../../../domain/repairs/defectLists";
import { isOpenDefect } from "../../../domain/repairs/defects";
import { useDefects } from "../../../hooks/repairs/useDefects";
import { useRepairDraft } from "../../../hooks/repairs/useRepairDraft";
import DraftRepairNotice from "./DraftRepairNotice";
import RecordRepairButton from "./RecordRepairButton";

/** The Screen of Find this spot. If `photo` shows an open defect, it offers to record the repair. */
export default function SpotScreenLayout({ project, photo, children }) {
  const { data: defects = [] } = useDefects(project.id);
  const repairDraft = useRepairDraft(project);
  const defect = repairDraft.canRecord && findDefectByPhoto(defects.filter(isOpenDefect), photo.id);
  return (
    <Screen footer={defect && <RecordRepairButton defect={defect} repairDraft={repairDraft} />}>
      {defect && <DraftRepairNotice defect={defect} draft={repairDraft.draft} />}
      {children}
    </Screen>
  );
}
