import { useEffect, useRef } from 'react';
import { announce } from '../services/announce';

const gistOf = ({ state, band, freshness }) =>
  [state, band?.kind, freshness === 'unconfirmed'].join();

/** Tells a screen reader when a card's state, its warning or its being unconfirmed has changed. */
export function useAnnouncements(cards) {
  const known = useRef({});
  useEffect(() => {
    // Starting lasts two seconds at most, and what follows it is the news.
    const settled = cards.filter(({ state }) => state !== 'starting');
    const changed = settled.filter(
      (card) => (known.current[card.vehicle.id] ?? gistOf(card)) !== gistOf(card),
    );
    for (const card of settled) known.current[card.vehicle.id] = gistOf(card);
    if (changed.length > 0) announce(changed.map(({ spoken }) => spoken).join(' '));
  });
}
