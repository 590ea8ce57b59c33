import { useEffect, useRef } from 'react';
import { announce } from '../services/announce';

/** Tells a screen reader when a card's state, or the kind of warning on it, has changed. */
export function useAnnouncements(cards) {
  const known = useRef({});
  useEffect(() => {
    const before = known.current;
    const gist = ({ state, extend, notes }) =>
      [state, extend, ...notes.map(({ tone }) => tone)].join();
    known.current = Object.fromEntries(cards.map((card) => [card.vehicle.id, gist(card)]));
    const changed = cards.filter((card) => (before[card.vehicle.id] ?? gist(card)) !== gist(card));
    if (changed.length > 0) announce(changed.map(({ spoken }) => spoken).join(' '));
  });
}
