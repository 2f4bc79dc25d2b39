import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ProjectCard from "../../../components/projects/ProjectCard";
import ProjectsHeader from "../../../components/projects/ProjectsHeader";
import CardList from "../../../components/ui/CardList";
import FilterChips from "../../../components/ui/FilterChips";
import Screen from "../../../components/ui/Screen";
import SearchField from "../../../components/ui/SearchField";
import { LABELS } from "../../../constants/catalog";
import { usePendingLink } from "../../../hooks/reports/usePendingLink";
import { useCoverPhotos } from "../../../hooks/projects/useCoverPhotos";
import { useProjects } from "../../../hooks/projects/useProjects";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useReopenedCounts } from "../../../hooks/reports/useReopenedCounts";
import { useUnreadCount } from "../../../hooks/inbox/useUnreadCount";
import { SPACING } from "../../../styles/theme";
import { createOptions } from "../../../domain/reports/formatReport";
import { filterProjects } from "../../../domain/projects/projectSearch";
import BiometricOffer from "../auth/BiometricOffer";
import ProjectsEmptyState from "./ProjectsEmptyState";
import SyncNotice from "./SyncNotice";

const STATUS_OPTIONS = createOptions({ all: "All", ...LABELS.projectStatus });
const NO_FILTER = { searchText: "", status: "all" };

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
          placeholder="Search name or address"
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
      <CardList
        data={filterProjects(projects ?? [], filter)}
        renderItem={({ item: project }) => (
          <ProjectCard
            project={project}
            reopenedCount={reopenedCounts?.[project.id]}
            coverPhoto={getCoverPhoto(project)}
            onPress={() => navigation.navigate("Project", { projectId: project.id })}
            onPressUploads={() => navigation.navigate("Uploads")}
          />
        )}
        ListHeaderComponent={<SyncNotice />}
        ListEmptyComponent={
          <ProjectsEmptyState
            projectsQuery={projectsQuery}
            onClearFilter={() => setFilter(NO_FILTER)}
          />
        }
        paddingTop={SPACING.xs}
        paddingBottom={insets.bottom + SPACING.lg}
        {...refreshProps}
      />
      <BiometricOffer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
