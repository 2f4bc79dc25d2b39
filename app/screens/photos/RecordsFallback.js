import MissingRecordScreen from "../MissingRecordScreen";

/** MissingRecordScreen for a screen that needs the results of several `queries`. */
export default function RecordsFallback({ recordName = "photo", queries }) {
  const query = queries.find(({ isLoading, error }) => isLoading || error) ?? queries[0];
  return <MissingRecordScreen query={query} recordName={recordName} />;
}
