import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ProjectsHeader from "../../../components/projects/ProjectsHeader";
import CardList from "../../../components/ui/CardList";
import FilterChips from "../../../components/ui/FilterChips";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../../components/ui/FloatingButton";
import Screen from "../../../components/ui/Screen";
import SearchField from "../../../components/ui/SearchField";
import { LABELS } from "../../../constants/catalog";
import { usePendingLink } from "../../../hooks/reports/usePendingLink";
import { useCoverPhotos } from "../../../hooks/projects/useCoverPhotos";
import { useLocatedProjects, useNearbyPull } from "../../../hooks/projects/useLocatedProjects";
import { usePermittedFix } from "../../../hooks/projects/usePermittedFix";
import { useTouchFreeze } from "../../../hooks/projects/useTouchFreeze";
import { useSession } from "../../../hooks/useSession";
import { useProjects } from "../../../hooks/projects/useProjects";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useReopenedCounts } from "../../../hooks/reports/useReopenedCounts";
import { useUnreadCount } from "../../../hooks/inbox/useUnreadCount";
import { LAYOUT, SPACING } from "../../../styles/theme";
import { createOptions } from "../../../domain/reports/formatReport";
import { canWriteRecords } from "../../../domain/permissions";
import { buildProjectItems, groupProjects } from "../../../domain/projects/projectOrder";
import { createProjectFilter } from "../../../domain/projects/projectSearch";
import BiometricOffer from "../auth/BiometricOffer";
import AccountNotices from "../settings/AccountNotices";
import ProjectListItem from "./ProjectListItem";
import ProjectsEmptyState from "./ProjectsEmptyState";
import RefusedMovesNotice from "./RefusedMovesNotice";
import SyncNotice from "./SyncNotice";

const STATUS_OPTIONS = createOptions({ all: "All", ...LABELS.projectStatus });
const NO_FILTER = { searchText: "", status: "all" };

const getItemType = (item) => item.type;

export default function ProjectsScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const projectsQuery = useProjects();
  const { openLink } = usePendingLink();
  const unreadCount = useUnreadCount();
  const reopenedCounts = useReopenedCounts();
  const refreshProps = usePullToRefresh();
  const [filter, setFilter] = useState(NO_FILTER);

  const { data: projects } = projectsQuery;
  const getCoverPhoto = useCoverPhotos(projects);
  const canCreate = canWriteRecords(useSession().user);
  const entries = useLocatedProjects(projects, usePermittedFix());
  useNearbyPull(entries);
  const [shownEntries, touchProps, scrollProps] = useTouchFreeze(entries, entries.length > 0);
  const items = useMemo(() => {
    const matchesFilter = createProjectFilter(filter);
    const matches = shownEntries.filter(({ project }) => matchesFilter(project));
    return buildProjectItems(groupProjects(matches));
  }, [shownEntries, filter]);

  function changeSearchText(searchText) {
    // A link that is being typed is incomplete, so only a pasted one opens at once.
    const isPasted = Math.abs(searchText.length - filter.searchText.length) > 1;
    setFilter(isPasted && openLink(searchText) ? NO_FILTER : { ...filter, searchText });
  }

  return (
    <Screen isScrollable={false}>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <ProjectsHeader
          unreadCount={unreadCount}
          onPressInbox={() => navigation.navigate("Inbox")}
          onPressSettings={() => navigation.navigate("Settings")}
        />
        <SearchField
          aria-label="Search name, address or customer"
          placeholder="Name, address or customer"
          value={filter.searchText}
          onChangeText={changeSearchText}
          onSubmitEditing={() => openLink(filter.searchText) && setFilter(NO_FILTER)}
        />
        <FilterChips
          label="Project status"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={(status) => setFilter({ ...filter, status })}
        />
      </View>
      <View
        testID="project-list"
        style={[LAYOUT.fill, { marginBottom: insets.bottom }]}
        {...touchProps}
      >
        <CardList
          data={items}
          getItemType={getItemType}
          renderItem={({ item }) => (
            <ProjectListItem
              item={item}
              getCoverPhoto={getCoverPhoto}
              reopenedCount={reopenedCounts?.[item.id]}
            />
          )}
          ListHeaderComponent={
            <>
              <AccountNotices style={styles.notice} />
              <RefusedMovesNotice style={styles.notice} />
              <SyncNotice />
            </>
          }
          ListEmptyComponent={
            <ProjectsEmptyState
              projectsQuery={projectsQuery}
              onClearFilter={() => setFilter(NO_FILTER)}
            />
          }
          paddingTop={SPACING.xs}
          paddingBottom={canCreate ? FLOATING_BUTTON_CLEARANCE : SPACING.lg}
          {...scrollProps}
          {...refreshProps}
        />
        {canCreate && (
          <FloatingButton label="New project" onPress={() => navigation.navigate("NewProject")} />
        )}
      </View>
      <BiometricOffer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
