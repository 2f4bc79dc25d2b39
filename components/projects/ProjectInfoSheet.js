import { LABELS } from "../../constants/catalog";
import { formatCoordinates } from "../../domain/measurements/formatLocation";
import { formatTimeZone } from "../../domain/projects/projectMessages";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import SectionTitle from "../ui/SectionTitle";
import Sheet from "../ui/Sheet";
import ProjectStatusBadge from "./ProjectStatusBadge";

function SiteAccess({ project: { contactName, contactPhone, accessNotes }, onCall }) {
  const hasContact = Boolean(contactName || contactPhone);
  if (!hasContact && !accessNotes) return null;
  return (
    <Card layout="rows">
      {hasContact && (
        <ListRow
          icon="person-outline"
          title={contactName || "Site contact"}
          subtitle={contactPhone || "Site contact"}
          aria-label={`Call ${contactName || contactPhone}`}
          trailing={onCall && <Icon name="call" color="link" />}
          onPress={onCall}
        />
      )}
      {accessNotes ? (
        <ListRow icon="key-outline" title="Access notes" subtitle={accessNotes} />
      ) : null}
    </Card>
  );
}

/** `onEdit` is given for staff, who also see the contact and the access notes. */
export default function ProjectInfoSheet({
  project,
  onCopyAddress,
  onCall,
  onDirections,
  onEdit,
  onClose,
  children,
}) {
  const footer = (onEdit || onDirections) && (
    <ButtonRow>
      {onEdit && <Button variant="neutral" icon="create-outline" label="Edit" onPress={onEdit} />}
      {onDirections && <Button icon="navigate" label="Directions" onPress={onDirections} />}
    </ButtonRow>
  );
  return (
    <Sheet title={project.name} footer={footer} onClose={onClose}>
      {onEdit && <SiteAccess project={project} onCall={onCall} />}
      <Card layout="rows">
        {project.customerName ? (
          <ListRow icon="briefcase-outline" title={project.customerName} subtitle="Customer" />
        ) : null}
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
          badge={<ProjectStatusBadge status={project.status} />}
        />
        <ListRow
          icon="time-outline"
          title={formatTimeZone(project.timeZone)}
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
