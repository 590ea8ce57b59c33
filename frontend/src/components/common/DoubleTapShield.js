import { useStore } from 'zustand';
import { lastTap } from '../../stores/lastTap';
import BriefCover from './BriefCover';

const DOUBLE_TAP_MS = 600;
const RADIUS = 32;

/**
 * Covers the place of the last tap for a moment, so that the second half of a double tap cannot
 * land on whatever the first half put there. Each window needs one: the app's, and a sheet's.
 */
export default function DoubleTapShield() {
  const { place, count } = useStore(lastTap);
  if (!place) return null;
  const box = {
    position: 'absolute',
    left: place.x - RADIUS,
    top: place.y - RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
  };
  return <BriefCover key={count} duration={DOUBLE_TAP_MS} style={box} />;
}
