import { earliestSlot, latestStart } from '@hov-declare/core/declaration';
import strings from '../../i18n/strings';
import { EARLIEST } from '../../utils/declarationPlan';
import Button from '../common/Button';
import Labelled from '../common/Labelled';
import StartPicker from './StartPicker';

const words = strings.declare;

/** The form's start: `EARLIEST`, or `{ wall, at }`, where `at` is null if no such time exists. */
export default function StartField({ start, now, corridor, error, offersNow, onChange }) {
  const earliest = earliestSlot(now);
  const shown = start.isEarliest ? { at: earliest, wall: corridor.toWall(earliest) } : start;
  return (
    <Labelled
      label={`${words.start} (${corridor.zone(shown.at ?? now)})`}
      hint={!error && words.earliest(corridor.dayTimeAndZone(earliest, now))}
      error={error}
    >
      <StartPicker
        {...{ earliest, corridor }}
        start={shown}
        latest={latestStart(now)}
        onChange={(wall) => onChange({ wall, at: corridor.fromWall(wall, earliest) })}
      />
      {(Boolean(error) || (offersNow && !start.isEarliest)) && (
        <Button
          compact
          look="outline"
          icon="time-outline"
          label={offersNow ? words.startNow : words.useEarliest}
          onPress={() => onChange(EARLIEST)}
        />
      )}
    </Labelled>
  );
}
