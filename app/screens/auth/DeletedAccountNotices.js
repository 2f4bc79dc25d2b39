import { useNavigation } from "@react-navigation/native";

import Banner from "../../../components/ui/Banner";
import { describeDeletion, describeUnsentFiles } from "../../../domain/auth/deletedAccountText";
import { useDeletedAccounts } from "../../../hooks/auth/useDeletedAccounts";

/** A banner for each deleted account whose unsent files are on this phone. */
export default function DeletedAccountNotices({ style }) {
  const navigation = useNavigation();
  return useDeletedAccounts().map((account) => (
    <Banner
      key={account.userId}
      icon="person-remove-outline"
      title={describeDeletion(account)}
      message={describeUnsentFiles(account)}
      actionLabel="Review"
      onAction={() => navigation.navigate("DeletedAccount", { userId: account.userId })}
      style={style}
    />
  ));
}
