/** Returns an immer recipe that assigns `changes` to a record. */
export function createFieldsRecipe(changes) {
  return (record) => {
    Object.assign(record, changes);
  };
}
