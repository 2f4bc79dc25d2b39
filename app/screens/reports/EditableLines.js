import { useNavigation, useRoute } from "@react-navigation/native";
import { memo, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import Field from "../../../components/form/Field";
import FieldsSheet from "../../../components/form/FieldsSheet";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import CardHeader from "../../../components/ui/CardHeader";
import ListRow from "../../../components/ui/ListRow";
import { LIMITS } from "../../../constants/catalog";
import { useServices } from "../../../hooks/useServices";
import { useToast } from "../../../hooks/useToast";
import { SPACING } from "../../../styles/theme";
import { findLineIndex, getLineKey } from "../../../domain/reports/reportLines";

const LineRow = memo(function LineRow({
  line,
  lineKey,
  describeLine,
  renderControl,
  onOpen,
  onChange,
}) {
  const { title, subtitle, value } = describeLine(line);
  const [error, setError] = useState();
  const control = renderControl?.(line, title, (changes) => onChange(lineKey, changes), setError);
  return (
    <View>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={control ? null : value}
        control={control}
        trailing={null}
        onPress={() => onOpen(lineKey)}
      />
      {error && (
        <Field error={value ? `${error} It is still ${value}.` : error} style={styles.error} />
      )}
    </View>
  );
});

/**
 * A card of the lines in the report's list `listName` that `includesLine` accepts. A line is edited
 * in a sheet of the descriptors from `getFields(line)`, and saved as it is typed. The route's
 * `openLine` parameter names the open line, so that the review step can open one.
 */
export default function EditableLines({
  editor,
  listName,
  noun,
  emptyLine,
  describeLine,
  getFields,
  renderControl,
  includesLine = () => true,
  completeChanges = (line, changes) => changes,
  ...headerProps
}) {
  const { report, updateReport } = editor;
  const navigation = useNavigation();
  const { openLine } = useRoute().params;
  const { createId } = useServices();
  const showToast = useToast();
  const lines = report[listName];
  const openIndex = openLine?.listName === listName ? findLineIndex(lines, openLine.lineKey) : -1;
  const line = lines[openIndex];

  const openSheet = useCallback(
    (lineKey) => navigation.setParams({ openLine: { listName, lineKey } }),
    [navigation, listName],
  );
  const changeLine = useCallback(
    (lineKey, changes) =>
      updateReport((draft) => {
        const index = findLineIndex(draft[listName], lineKey);
        if (index >= 0) Object.assign(draft[listName][index], changes);
      }),
    [listName, updateReport],
  );

  function insertLine(newLine, index) {
    updateReport((draft) => {
      draft[listName].splice(index, 0, newLine);
    });
  }

  function removeLine(lineKey) {
    updateReport((draft) => {
      const index = findLineIndex(draft[listName], lineKey);
      if (index >= 0) draft[listName].splice(index, 1);
    });
  }

  function addLine() {
    const id = createId();
    insertLine({ id, ...emptyLine }, lines.length);
    openSheet(id);
  }

  function closeSheet({ shouldRemoveLine }) {
    navigation.setParams({ openLine: undefined });
    if (shouldRemoveLine) removeLine(openLine.lineKey);
  }

  function finishLine() {
    const isUntouched = Object.entries(emptyLine).every(([name, value]) => line[name] === value);
    closeSheet({ shouldRemoveLine: isUntouched });
  }

  function deleteLine() {
    closeSheet({ shouldRemoveLine: true });
    showToast({
      message: "Line deleted",
      actionLabel: "Undo",
      onAction: () => insertLine(line, openIndex),
    });
  }

  const addButton = (
    <Button
      variant="plain"
      label="Add"
      aria-label={`Add ${noun}`}
      isDisabled={lines.length >= LIMITS.maxLineCount}
      onPress={addLine}
    />
  );
  const deleteButton = (
    <Button variant="plainDanger" icon="trash-outline" label="Delete line" onPress={deleteLine} />
  );

  return (
    <>
      <Card layout="rows">
        <CardHeader action={addButton} {...headerProps} />
        {lines.map(
          (rowLine, index) =>
            includesLine(rowLine) && (
              <LineRow
                key={getLineKey(rowLine, index)}
                line={rowLine}
                lineKey={getLineKey(rowLine, index)}
                describeLine={describeLine}
                renderControl={renderControl}
                onOpen={openSheet}
                onChange={changeLine}
              />
            ),
        )}
      </Card>
      {line && includesLine(line) && (
        <FieldsSheet
          title={headerProps.title}
          secondaryAction={deleteButton}
          onClose={finishLine}
          descriptors={getFields(line)}
          values={line}
          onChange={(changes) => changeLine(openLine.lineKey, completeChanges(line, changes))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.md },
});
