import { openDatabase } from "../../database/openDatabase";
import { selectRecords, upsertRecords } from "../../database/records";
import { createFakeDatabaseService } from "../support/fakes/database";

const saveAuthor = (database, id) => upsertRecords(database, "authors", [{ id, name: "Dana" }]);
let database;

beforeEach(async () => {
  database = await openDatabase(createFakeDatabaseService(), "test.db");
});

test("rolls back a failed transaction but not a concurrent caller's write", async () => {
  const failedTransaction = database.runTransaction(async (transaction) => {
    await saveAuthor(transaction, "rolled-back");
    throw new Error("interrupted");
  });

  await Promise.allSettled([failedTransaction, saveAuthor(database, "committed")]);

  expect(await selectRecords(database, "authors")).toMatchObject([{ id: "committed" }]);
});

test("notifies only the listeners of changed tables, once per transaction", async () => {
  const [authorListener, photoListener] = [jest.fn(), jest.fn()];
  database.subscribe(["authors"], authorListener);
  database.subscribe(["photos"], photoListener);

  await database.runTransaction((transaction) =>
    Promise.all([saveAuthor(transaction, "a"), saveAuthor(transaction, "b")]),
  );

  expect(authorListener).toHaveBeenCalledTimes(1);
  expect(photoListener).not.toHaveBeenCalled();
});

test("notifies nobody of an upsert that changes nothing", async () => {
  const listener = jest.fn();
  await saveAuthor(database, "a");
  database.subscribe(["authors"], listener);

  await saveAuthor(database, "a");

  expect(listener).not.toHaveBeenCalled();
});
