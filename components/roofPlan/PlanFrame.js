import { createStyles, RADII } from "../../styles/theme";
import MeasuredView from "../photos/MeasuredView";

/** The roof plan's card. `children` is a function of its size. */
export default function PlanFrame({ style, ...viewProps }) {
  const styles = useStyles();
  return <MeasuredView testID="roof-plan" style={[styles.frame, style]} {...viewProps} />;
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: "hidden",
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
