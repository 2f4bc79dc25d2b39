import { ScrollView, StyleSheet } from "react-native";

import EmptyState from "../ui/EmptyState";

const REASONS = {
  denied: {
    title: "Camera access is off",
    message:
      "Parapet needs the camera to photograph the roof. Turn it on in Settings, or add photos from your library below.",
    actionLabel: "Open Settings",
  },
  failed: {
    tone: "error",
    title: "The camera didn't start",
    message: "Close other apps that use it and try again, or add photos from your library below.",
    actionLabel: "Try again",
  },
  noProject: {
    tone: "warning",
    title: "This project isn't available",
    message:
      "You no longer have access to it. Photos that haven't uploaded are kept under Uploads.",
    actionLabel: "Open Uploads",
  },
};

/** `reason` is "denied", "failed" or "noProject". */
export default function CameraUnavailable({ reason, onAction }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon="camera-outline" onAction={onAction} {...REASONS[reason]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
