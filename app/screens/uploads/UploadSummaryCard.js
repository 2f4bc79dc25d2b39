import { useNavigation } from "@react-navigation/native";

import UploadSummary from "../../../components/uploads/UploadSummary";
import { useUploads } from "../../../hooks/uploads/useUploads";

const LOADING_SUMMARY = {
  title: "Uploads",
  detail: "Checking…",
  icon: "cloud-upload",
  tone: "link",
};

/** The upload queue's state, for Settings. It opens the Uploads screen. */
export default function UploadSummaryCard() {
  const navigation = useNavigation();
  const { summary, retryUploads } = useUploads();

  return (
    <UploadSummary
      summary={summary ?? LOADING_SUMMARY}
      onPress={() => navigation.navigate("Uploads")}
      onRetry={() => retryUploads()}
    />
  );
}
