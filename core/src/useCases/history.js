import { monthsBack } from '../corridor.js';
import { readPage } from '../paging.js';
import { pageToWire } from '../wire.js';

const PAGE_SIZE = 25;

/** The caller's ended and cancelled declarations. */
export const historyUseCases = ({ store, clock, corridor }) => ({
  async listHistory({ userId }, { vehicleId, month, cursor }) {
    const now = clock.now();
    const window = month && corridor.monthWindow(month);
    const page = await readPage(PAGE_SIZE, (limit) =>
      store.findHistory({ userId, now, vehicleId, window, cursor, limit }),
    );
    return pageToWire(page, now);
  },

  /** What History can be filtered by: its vehicles, deleted ones too, and its months. */
  async listHistoryFilters({ userId, vehicles: current }) {
    const spans = await store.findHistorySpans(userId, clock.now());
    if (spans.length === 0) return { vehicles: [], months: [] };
    spans.sort((a, b) => a.lastStartAt - b.lastStartAt);
    const latestCopies = new Map(spans.flatMap((span) => span.vehicles.map((v) => [v.id, v])));
    const firstStartAt = Math.min(...spans.map((span) => span.firstStartAt));
    return {
      vehicles: [...latestCopies.values()].reverse().map(({ id, plate }) => {
        const kept = current.find((vehicle) => vehicle.id === id);
        return { id, plate: kept?.plate ?? plate, deleted: !kept };
      }),
      months: monthsBack(corridor.month(spans.at(-1).lastStartAt), corridor.month(firstStartAt)),
    };
  },
});
