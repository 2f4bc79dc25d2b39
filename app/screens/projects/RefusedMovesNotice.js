import Banner from "../../../components/ui/Banner";
import { describeRefusedMoves } from "../../../domain/projects/projectMessages";
import { useRefusedMoves } from "../../../hooks/projects/useRefusedMoves";

export default function RefusedMovesNotice({ style }) {
  const { photoCount, dismissMoves } = useRefusedMoves();
  if (photoCount === 0) return null;
  return (
    <Banner
      {...describeRefusedMoves(photoCount)}
      actionLabel="OK"
      onAction={dismissMoves}
      style={style}
    />
  );
}
