import { useNavigation } from "@react-navigation/native";

import Banner from "../../../components/ui/Banner";

/** A banner that leads to Uploads for each of `projects`, the data of useRemovedProjects. */
export default function RemovedProjectNotices({ projects }) {
  const navigation = useNavigation();
  return projects.map(({ id, name }) => (
    <Banner
      key={id}
      icon="lock-closed-outline"
      title={`You're no longer on ${name}.`}
      message="Work that hadn't uploaded is kept on this phone."
      actionLabel="Show"
      onAction={() => navigation.navigate("Uploads")}
    />
  ));
}
