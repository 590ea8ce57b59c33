import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { foregroundChanged } from '../services/foreground';

/** The cards with the one that the user chose first, until Home is next opened. */
export function useChosenCard(cards) {
  const [chosenId, choose] = useState(null);
  useFocusEffect(
    useCallback(() => {
      const stop = foregroundChanged.subscribe(() => choose(null));
      return () => {
        stop();
        choose(null);
      };
    }, []),
  );
  const isChosen = ({ vehicle }) => vehicle.id === chosenId;
  return [[...cards.filter(isChosen), ...cards.filter((card) => !isChosen(card))], choose];
}
