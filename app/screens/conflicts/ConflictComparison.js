import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import ComparisonCard from "../../../components/conflicts/ComparisonCard";
import ConflictBanner from "../../../components/conflicts/ConflictBanner";
import StampedPhoto from "../../../components/photos/StampedPhoto";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import SectionTitle from "../../../components/ui/SectionTitle";
import { useFormatContext } from "../../../hooks/conflicts/useFormatContext";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { SPACING } from "../../../styles/theme";
import { compareRecords } from "../../../domain/conflicts/compareRecords";
import { getResolutionHint } from "../../../domain/conflicts/conflictMessages";

function groupRows(rows, hasServerRecord) {
  const sections = [
    {
      title: hasServerRecord ? "What's different" : "Saved on this phone",
      data: rows.filter((row) => row.isDifferent),
    },
    { title: "Same in both", data: rows.filter((row) => !row.isDifferent) },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

export default function ConflictComparison({ conflict, timeZone }) {
  const navigation = useNavigation();
  const { tableName, record, serverRecord, projectId } = conflict;
  const formatContext = useFormatContext(projectId);
  const rows = useMemo(
    () => compareRecords(tableName, record, serverRecord, formatContext),
    [tableName, record, serverRecord, formatContext],
  );
  const photoIds = useMemo(
    () =>
      tableName === "photos"
        ? [record.id]
        : rows
            .flatMap(({ local, server }) => [local, server])
            .flatMap((content) => content?.photoIds ?? []),
    [tableName, record.id, rows],
  );
  const { data: photosById } = usePhotos(photoIds);
  const editedPhoto = photosById?.get(record.id);

  const header = (
    <View style={styles.header}>
      <ConflictBanner conflict={conflict} />
      <AppText variant="small" color="textSecondary">
        {getResolutionHint(conflict)}
      </AppText>
      {editedPhoto && (
        <Card layout="flush">
          <StampedPhoto photo={{ ...editedPhoto, markup: record.markup }} timeZone={timeZone} />
        </Card>
      )}
    </View>
  );

  return (
    <SectionList
      sections={groupRows(rows, serverRecord !== null)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.item}>
          <SectionTitle>{section.title}</SectionTitle>
        </View>
      )}
      renderItem={({ item: row }) => (
        <View style={styles.item}>
          <ComparisonCard
            row={row}
            hasBothVersions={row.isDifferent && serverRecord !== null}
            photosById={photosById}
            onPressPhoto={(photo) =>
              navigation.navigate("PhotoViewer", { projectId, photoId: photo.id })
            }
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg },
  header: { gap: SPACING.md },
  item: { paddingTop: SPACING.md },
});
