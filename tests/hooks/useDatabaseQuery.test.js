import { NavigationContext } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";

import { SessionContext } from "../../context/contexts";
import { openDatabase } from "../../database/openDatabase";
import { selectRecords, upsertRecords } from "../../database/records";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { createFakeDatabaseService } from "../support/fakes/database";

const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderAuthorQuery({ isFocused = true } = {}) {
  const session = { database: await openDatabase(createFakeDatabaseService(), "test.db") };
  const navigation = { isFocused: () => isFocused, addListener: () => () => {} };
  const runQuery = jest.fn((database) => selectRecords(database, "authors", "ORDER BY id"));
  const wrapper = ({ children }) => (
    <SessionContext value={session}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </SessionContext>
  );
  const { result } = renderHook(() => useDatabaseQuery(runQuery, ["authors"]), { wrapper });
  await advanceTime();

  async function addAuthor(id) {
    await act(() => upsertRecords(session.database, "authors", [{ id, name: id }]));
    await advanceTime();
  }
  return { result, runQuery, addAuthor };
}

test("refreshes after a change and keeps the identity of unchanged rows", async () => {
  const { result, addAuthor } = await renderAuthorQuery();
  await addAuthor("b");
  const [unchangedAuthor] = result.current.data;

  await addAuthor("a");

  expect(result.current.data[1]).toBe(unchangedAuthor);
});

test("refreshes an unfocused screen once for a burst of changes", async () => {
  const { result, runQuery, addAuthor } = await renderAuthorQuery({ isFocused: false });

  await addAuthor("a");
  await addAuthor("b");
  await advanceTime(1000);

  expect(result.current.data).toHaveLength(2);
  expect(runQuery).toHaveBeenCalledTimes(2);
});

test("reports an error until retry succeeds", async () => {
  const { result, runQuery, addAuthor } = await renderAuthorQuery();
  runQuery.mockRejectedValueOnce(new Error("disk I/O error"));
  await addAuthor("a");
  expect(result.current.error.message).toBe("disk I/O error");

  act(() => result.current.retry());
  await advanceTime();

  expect(result.current).toMatchObject({ error: null, data: [{ id: "a" }] });
});
