import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import EmptyState from "../../../components/ui/EmptyState";
import IconTile from "../../../components/ui/IconTile";
import ListRow from "../../../components/ui/ListRow";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { useAuth } from "../../../hooks/auth/useAuth";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useServices } from "../../../hooks/useServices";
import { createStyles, LAYOUT, SPACING } from "../../../styles/theme";

// Few receiving apps take more files at once.
const BATCH_SIZE = 30;

function createBatches(paths) {
  return Array.from({ length: Math.ceil(paths.length / BATCH_SIZE) }, (_, batchIndex) =>
    paths.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

/** Offers the unsent files of an account that was deleted elsewhere, before the phone erases it. */
export default function DeletedAccountScreen() {
  const styles = useStyles();
  const { sharing } = useServices();
  const { user, unsentFilePaths, eraseDeletedAccount } = useAuth();
  const [isConfirming, setIsConfirming] = useState(false);
  const shareBatch = useAsyncAction((paths) =>
    sharing.shareFiles({ paths, mimeType: "*/*", title: "Files that never uploaded" }),
  );
  if (!unsentFilePaths) return null;

  const batches = createBatches(unsentFilePaths);
  const fileCountText = formatCount(unsentFilePaths.length, "file");
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={[LAYOUT.contentWidth, styles.content]}>
        <EmptyState
          icon="person-remove-outline"
          tone="warning"
          title="Your account was deleted"
          message={`${user.email} was deleted on another phone or in a browser. This phone has ${fileCountText} that never uploaded. Share or save what you want to keep, then erase it.`}
        />
        <Card layout="rows">
          {batches.map((paths, batchIndex) => (
            <ListRow
              key={paths[0]}
              leading={<IconTile icon="share-outline" />}
              title={`Share ${formatCount(paths.length, "file")}`}
              subtitle={
                batches.length > 1
                  ? `Part ${batchIndex + 1} of ${batches.length}`
                  : "Photos and voice notes"
              }
              onPress={() => shareBatch.run(paths)}
            />
          ))}
        </Card>
      </ScrollView>
      <View style={[LAYOUT.contentWidth, styles.footer]}>
        <Button
          variant="danger"
          label="Erase from this phone"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Erase everything?"
        message={`This erases the account's projects, unsent drafts and ${fileCountText} from this phone. It can't be undone.`}
        confirmLabel="Erase"
        onConfirm={() => eraseDeletedAccount()}
        onClose={() => setIsConfirming(false)}
      />
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  footer: { padding: SPACING.lg },
}));
