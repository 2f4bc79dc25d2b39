import Button from "../../../components/ui/Button";
import Screen from "../../../components/ui/Screen";
import { useInspectionEditor } from "../../../hooks/inspections/useInspectionEditor";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";
import InspectionDetailsForm from "./InspectionDetailsForm";

export default function InspectionDetailsScreen({ navigation, route }) {
  const editor = useInspectionEditor(route.params.reportId);
  return (
    <EditorGate editor={editor} title="Details and summary">
      <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EditorNotices editor={editor} />
        <InspectionDetailsForm editor={editor} />
      </Screen>
    </EditorGate>
  );
}
