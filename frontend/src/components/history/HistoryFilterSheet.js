import { monthName } from '@hov-declare/core/corridor';
import { View } from 'react-native';
import { useRemote } from '../../hooks/useRemote';
import strings from '../../i18n/strings';
import { api } from '../../services/api';
import styles from '../../styles/controls.styles';
import Button from '../common/Button';
import Choice from '../common/Choice';
import { NotLoaded } from '../common/Placeholder';
import Sheet from '../common/Sheet';

const words = strings.history;

export const HISTORY_FILTERS = {
  vehicleId: {
    title: words.byVehicle,
    icon: 'car-outline',
    all: { label: words.allVehicles },
    optionsIn: ({ vehicles }) =>
      vehicles.map(({ id, plate, deleted }) => ({
        value: id,
        label: deleted ? words.deleted(plate) : plate,
      })),
  },
  month: {
    title: words.byMonth,
    icon: 'calendar-outline',
    all: { label: words.allMonths },
    optionsIn: ({ months }) => months.map((month) => ({ value: month, label: monthName(month) })),
  },
};

/** The choices for one filter. They are read when it opens, so History itself never waits. */
export default function HistoryFilterSheet({ filter, chosen, onChoose, onClose }) {
  const { data, error, retry } = useRemote(api.historyFilters);
  return (
    <Sheet title={filter.title} onClose={onClose}>
      {data ? (
        <View role="radiogroup" aria-label={filter.title} style={styles.labelled}>
          {[filter.all, ...filter.optionsIn(data)].map((option) => (
            <Choice
              key={option.value ?? 'all'}
              role="radio"
              label={option.label}
              value={option.value === chosen.value}
              onChange={() => onChoose(option)}
            />
          ))}
        </View>
      ) : (
        <NotLoaded failed={error} title={words.failed} onRetry={retry} />
      )}
      <Button compact look="bare" label={strings.common.close} onPress={onClose} />
    </Sheet>
  );
}
