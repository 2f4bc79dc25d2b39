import { LABELS } from "../../constants/catalog";
import { formatCoordinates } from "../../domain/measurements/formatLocation";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import SectionTitle from "../ui/SectionTitle";
import Sheet from "../ui/Sheet";
import ProjectStatusBadge from "./ProjectStatusBadge";

export default function ProjectInfoSheet({ project, onCopyAddress, onClose, children }) {
  return (
    <Sheet title={project.name} onClose={onClose}>
      <Card layout="rows">
        <ListRow
          icon="location-outline"
          title={project.siteAddressLabel || "No address"}
          subtitle={project.lat === null ? "No site position set" : formatCoordinates(project)}
          action={
            project.siteAddressLabel ? (
              <IconButton icon="copy-outline" label="Copy address" onPress={onCopyAddress} />
            ) : null
          }
        />
        <ListRow
          icon="business-outline"
          title={`${LABELS.roofType[project.roofType]} roof`}
          trailing={<ProjectStatusBadge status={project.status} />}
        />
        <ListRow
          icon="time-outline"
          title={`${project.timeZone.split("/").at(-1).replace(/_/g, " ")} time`}
          subtitle="Dates and times here are the site's."
        />
      </Card>
      {children}
      {project.members.length > 0 && (
        <>
          <SectionTitle>Team</SectionTitle>
          <Card layout="rows">
            {project.members.map((member) => (
              <ListRow
                key={member.id}
                leading={<Avatar name={member.name} />}
                title={member.name}
                subtitle={LABELS.role[member.role]}
              />
            ))}
          </Card>
        </>
      )}
    </Sheet>
  );
}
