import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";

import {
  CaptureRow,
  HashRow,
  LocationRow,
  PlanRow,
  ReceiptRow,
} from "../../../components/photos/PhotoRecordRows";
import PhotoThumbnail from "../../../components/photos/PhotoThumbnail";
import Badge from "../../../components/ui/Badge";
import Banner from "../../../components/ui/Banner";
import Card from "../../../components/ui/Card";
import Icon from "../../../components/ui/Icon";
import ListRow from "../../../components/ui/ListRow";
import { PHOTO_READ_ONLY_MESSAGES, UPLOAD_STATES } from "../../../constants/photos";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuthorName } from "../../../hooks/reports/useAuthorName";
import { usePhoto } from "../../../hooks/photos/usePhotos";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import {
  usePairedPhotos,
  usePhotoReports,
  useSpotPhotos,
} from "../../../hooks/photos/useRelatedPhotos";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useToast } from "../../../hooks/useToast";
import { LAYOUT, SPACING } from "../../../styles/theme";
import { getFindingTitle } from "../../../domain/inspections/findings";
import { describeVisits, formatPhotoTime } from "../../../domain/photos/formatPhoto";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { formatReportDate, getReportTitle } from "../../../domain/reports/formatReport";
import { getPhotoReadOnlyReason } from "../../../domain/photos/photoPermissions";
import { getPhotoPosition } from "../../../domain/photos/photoPosition";
import PhotoCaption from "./PhotoCaption";

function RelatedPhotoRow({ photoId, ...rowProps }) {
  const { data: photo } = usePhoto(photoId);
  const trailing = (
    <>
      <PhotoThumbnail photo={photo} size={44} />
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </>
  );
  return <ListRow trailing={trailing} {...rowProps} />;
}

function ReportRow({ report, photoId, timeZone }) {
  const findingTitles = (report.findings ?? []).flatMap((finding, index) =>
    finding.photoIds.includes(photoId) ? [`Finding ${index + 1}, ${getFindingTitle(finding)}`] : [],
  );
  return (
    <ListRow
      icon="document-text-outline"
      title={getReportTitle(report)}
      subtitle={joinDetails(formatReportDate(report, timeZone), ...findingTitles)}
    />
  );
}

/** A photo's caption and record. `spotPhotoId` is the photo whose surroundings are being viewed. */
export default function PhotoDetails({ photo, project, spotPhotoId }) {
  const { timeZone } = project;
  const navigation = useNavigation();
  const showToast = useToast();
  const { clipboard } = useServices();
  const { user, media } = useSession();
  const { units } = usePreferences();
  const getAuthorName = useAuthorName();
  const { data: earlierPhotos = [] } = useSpotPhotos(photo.id, "earlier");
  const { data: pairedPhotos = [] } = usePairedPhotos(photo);
  const { data: reports = [] } = usePhotoReports(photo.id);
  const readOnlyReason = getPhotoReadOnlyReason(photo, user);
  const canCompareWithSpot =
    Boolean(spotPhotoId) && ![photo, ...pairedPhotos].some(({ id }) => id === spotPhotoId);

  const { run: copyText } = useAsyncAction(async (name, text) => {
    await clipboard.setText(text);
    showToast({ message: `${name} copied` });
  });

  function openScreen(routeName, params) {
    navigation.push(routeName, { projectId: project.id, photoId: photo.id, ...params });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[LAYOUT.contentWidth, styles.content]}
    >
      <View style={[LAYOUT.wrapRow, styles.captionRow]}>
        <PhotoCaption photo={photo} isReadOnly={Boolean(readOnlyReason)} />
        <Badge {...UPLOAD_STATES[photo.uploadState]} style={styles.badge} />
      </View>
      {photo.deletedAt && (
        <Banner
          tone="error"
          icon="trash-outline"
          title="This photo was deleted."
          message="The report goes out without it, unless whoever took it restores it under Recently deleted."
        />
      )}
      {photo.uploadState === "failed" && (
        <Banner
          tone="error"
          message="This photo is saved on this phone, but didn't upload."
          actionLabel="Retry now"
          onAction={() => media.retryUploads([photo.id])}
        />
      )}
      {photo.uploadState === "missing" && (
        <Banner
          icon="alert-circle-outline"
          title="The server no longer has this photo's file."
          message="The phone that took it sends it again if it still has it. Otherwise, ask your admin about a backup."
        />
      )}
      {photo.isLocationMocked && (
        <Banner
          icon="warning-outline"
          title="Simulated position."
          message="Software, not GPS, supplied these coordinates."
        />
      )}
      <Card layout="rows">
        <LocationRow photo={photo} project={project} units={units} onCopy={copyText} />
        <CaptureRow photo={photo} timeZone={timeZone} authorName={getAuthorName(photo.authorId)} />
        {canCompareWithSpot && (
          <RelatedPhotoRow
            photoId={spotPhotoId}
            icon="git-compare-outline"
            title="Compare"
            subtitle="With the photo you started from"
            onPress={() => openScreen("ComparePhotos", { otherPhotoId: spotPhotoId })}
          />
        )}
        {pairedPhotos.map((pairedPhoto) => (
          <RelatedPhotoRow
            key={pairedPhoto.id}
            photoId={pairedPhoto.id}
            icon="git-compare-outline"
            title={
              pairedPhoto.id === photo.beforePhotoId ? "Compare with before" : "Compare with after"
            }
            subtitle={formatPhotoTime(pairedPhoto, timeZone)}
            onPress={() => openScreen("ComparePhotos", { otherPhotoId: pairedPhoto.id })}
          />
        ))}
        {earlierPhotos.length > 0 && (
          <RelatedPhotoRow
            photoId={earlierPhotos[0].id}
            icon="layers-outline"
            title="Earlier near this spot"
            subtitle={describeVisits(earlierPhotos, timeZone)}
            onPress={() => openScreen("EarlierPhotos")}
          />
        )}
        {(getPhotoPosition(photo) || !readOnlyReason) && (
          <PlanRow
            photo={photo}
            units={units}
            onPress={() => openScreen(getPhotoPosition(photo) ? "RoofPlan" : "PlacePhoto")}
          />
        )}
      </Card>
      <Card layout="rows">
        {reports.map((report) => (
          <ReportRow key={report.id} report={report} photoId={photo.id} timeZone={timeZone} />
        ))}
        <ReceiptRow photo={photo} timeZone={timeZone} />
        {photo.sha256 ? <HashRow photo={photo} onCopy={copyText} /> : null}
      </Card>
      {readOnlyReason && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={PHOTO_READ_ONLY_MESSAGES[readOnlyReason]}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  captionRow: { marginBottom: -SPACING.xs },
  badge: { alignSelf: "center" },
});
