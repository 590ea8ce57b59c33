import { declarationFromWire } from '@hov-declare/core/wire';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { api } from '../services/api';
import { useHome } from './useHome';

/** History for one set of filters, a page at a time. It reloads on focus and on reconnecting. */
export function useHistory({ vehicleId, month }) {
  const { offline } = useHome();
  const [list, setList] = useState({ items: null, nextCursor: null, error: null });
  const latest = useRef({ cursor: null });

  const load = useCallback(
    async (cursor) => {
      if (cursor && cursor === latest.current.cursor) return;
      const request = (latest.current = { cursor });
      const page = await api.history({ vehicleId, month, cursor }).catch((error) => ({ error }));
      if (request !== latest.current) return;
      latest.current = { cursor: null };
      setList((before) => {
        if (page.error) return { ...before, error: page.error };
        const items = page.declarations.map(declarationFromWire);
        const { nextCursor } = page;
        if (cursor) return { items: [...before.items, ...items], nextCursor, error: null };
        // If nothing is new, the pages already read stay, and so does the reader's place.
        const isSame = nextCursor && items.every(({ id }, at) => before.items?.[at]?.id === id);
        return isSame ? { ...before, error: null } : { items, nextCursor, error: null };
      });
    },
    [vehicleId, month],
  );

  // `offline` is listed so that a change of connection loads again.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useFocusEffect(useCallback(() => void load(), [load, offline]));

  return {
    ...list,
    reload: () => load(),
    loadMore: () => list.nextCursor && load(list.nextCursor),
  };
}
