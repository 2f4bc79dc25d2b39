import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import DefectRow from "../../../components/repairs/DefectRow";
import PartialDefectsNotice from "../../../components/repairs/PartialDefectsNotice";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import EmptyState from "../../../components/ui/EmptyState";
import MenuSheet from "../../../components/ui/MenuSheet";
import Screen from "../../../components/ui/Screen";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import { addDistances, sortDefects } from "../../../domain/repairs/defectLists";
import { isOpenDefect } from "../../../domain/repairs/defects";
import { findDefectItem } from "../../../domain/repairs/repairDrafts";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useOpenProject } from "../../../hooks/projects/useOpenProject";
import { useProject } from "../../../hooks/projects/useProject";
import { useDefects } from "../../../hooks/repairs/useDefects";
import { useKeepBeforePhotos } from "../../../hooks/repairs/useKeepBeforePhotos";
import { useRepairDraft } from "../../../hooks/repairs/useRepairDraft";
import { useUnreadableReportType } from "../../../hooks/repairs/useUnreadableReportType";
import { useOwnPosition } from "../../../hooks/roofPlan/useOwnPosition";
import { useRoof } from "../../../hooks/roofPlan/useRoof";
import { useSectionConditions } from "../../../hooks/roofPlan/useSectionConditions";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { LAYOUT, SIZES, SPACING } from "../../../styles/theme";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import RecordsFallback from "../photos/RecordsFallback";
import MissingHistoryNotice from "../projects/MissingHistoryNotice";
import DefectPlan from "./DefectPlan";

const ORDER_LABELS = {
  nearest: "Nearest first",
  severity: "Most severe first",
  latest: "Latest first",
};
const ORDER_ICONS = { nearest: "navigate-outline", severity: "warning-outline" };

const EMPTY_STATES = {
  open: {
    icon: "checkmark-circle-outline",
    tone: "success",
    title: "No open repairs",
    message: "The findings of each submitted inspection appear here.",
  },
  repaired: {
    icon: "construct-outline",
    title: "Nothing repaired yet",
    message: "A defect moves here when its repair report is submitted.",
  },
};

function OrderHeader({ order, onChange }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = Object.entries(ORDER_ICONS).map(([value, icon]) => ({
    label: ORDER_LABELS[value],
    icon,
    onPress: () => onChange(value),
  }));
  return (
    <View style={[LAYOUT.row, styles.orderHeader]}>
      <AppText
        role="heading"
        variant="small"
        weight="semibold"
        color="textSecondary"
        style={LAYOUT.fill}
      >
        {ORDER_LABELS[order]}
      </AppText>
      {onChange && <Button variant="plain" label="Sort" onPress={() => setIsMenuOpen(true)} />}
      {isMenuOpen && <MenuSheet title="Sort" items={items} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

function DefectList({ navigation, project, defects }) {
  const { units } = usePreferences();
  const location = useOwnPosition();
  const refreshProps = usePullToRefresh();
  const { data: roof } = useRoof(project.id);
  const conditions = useSectionConditions(project.id);
  const { draft, canRecord, getOrCreateDraftId } = useRepairDraft(project);
  const unreadableType = useUnreadableReportType(project.id);
  const [group, setGroup] = useState("open");
  const [chosenOrder, setChosenOrder] = useState("nearest");
  const groups = useMemo(
    () => ({
      open: defects.filter(isOpenDefect),
      repaired: defects.filter((defect) => !isOpenDefect(defect)),
    }),
    [defects],
  );
  const { data: photosById } = usePhotos(groups[group].flatMap(({ photo }) => photo?.id ?? []));
  useKeepBeforePhotos(groups.open.map(({ photo }) => photosById?.get(photo?.id)));

  const isOpenGroup = group === "open";
  const measuredDefects = addDistances(groups[group], isOpenGroup && location.fix);
  const isOnRoof = measuredDefects.some(({ distanceM }) => distanceM !== null);
  const openOrder = isOnRoof ? chosenOrder : "severity";
  const order = isOpenGroup ? openOrder : "latest";
  const rows = sortDefects(measuredDefects, order);

  const openDefect = ({ id }) =>
    navigation.navigate("Defect", { projectId: project.id, defectId: id });
  const openDraft = useAsyncAction(async () =>
    navigation.navigate("RepairEditor", { reportId: await getOrCreateDraftId() }),
  );
  const footer = (draft || (canRecord && groups.open.length > 0)) && (
    <Button
      icon="construct"
      label={draft ? "Continue repair report" : "Record repairs"}
      onPress={openDraft.run}
    />
  );

  const header = (
    <View style={styles.header}>
      <MissingHistoryNotice project={project} />
      <PartialDefectsNotice unreadableType={unreadableType} />
      <SegmentedControl
        label="Defects"
        options={[
          { value: "open", label: `Open ${groups.open.length}` },
          { value: "repaired", label: `Repaired ${groups.repaired.length}` },
        ]}
        value={group}
        onChange={setGroup}
      />
      {rows.length > 0 && (
        <View>
          <DefectPlan
            {...{ project, roof, conditions, location }}
            defects={groups[group]}
            onPressPin={openDefect}
          />
          <OrderHeader order={order} onChange={isOnRoof && setChosenOrder} />
        </View>
      )}
    </View>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        data={rows}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListEmptyComponent={
          project.hasSynced && !unreadableType ? <EmptyState {...EMPTY_STATES[group]} /> : null
        }
        renderItem={({ item: defect, index }) => (
          <DefectRow
            defect={defect}
            photo={photosById?.get(defect.photo?.id)}
            draftOutcome={findDefectItem(draft, defect.id)?.outcome}
            roof={roof}
            timeZone={project.timeZone}
            units={units}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onPress={() => openDefect(defect)}
          />
        )}
        {...refreshProps}
      />
    </Screen>
  );
}

export default function RepairsScreen({ navigation, route }) {
  const { projectId } = route.params;
  const queries = [useProject(projectId), useDefects(projectId)];
  const [project, defects] = queries.map(({ data }) => data);
  useOpenProject(projectId);
  useScreenHeader({ title: "Repairs", subtitle: project?.name });

  if (!project || !defects) return <RecordsFallback recordName="project" queries={queries} />;
  return <DefectList navigation={navigation} project={project} defects={defects} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  orderHeader: { minHeight: SIZES.touchTarget },
});
