import { Component } from "react";

import ErrorState from "../components/ui/ErrorState";
import Screen from "../components/ui/Screen";
import { useReportProblem } from "../hooks/problems/useReportProblem";
import { logError } from "../utils/errorLog";

function ErrorFallback({ error, onRetry }) {
  const reportProblem = useReportProblem(error);
  return (
    <Screen>
      <ErrorState title="Something went wrong" onRetry={onRetry} onReportProblem={reportProblem} />
    </Screen>
  );
}

/** Replaces children that throw while rendering with a retry and a way to report the error. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    logError("render screen", error);
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorFallback error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
