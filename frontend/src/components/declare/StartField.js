import { earliestSlot, latestStart } from '@hov-declare/core/declaration';
import strings from '../../i18n/strings';
import Button from '../common/Button';
import Labelled from '../common/Labelled';
import StartPicker from './StartPicker';

/** The Schedule form's start: `{ wall, at }`, where `at` is null if no such time exists. */
export default function StartField({ start, now, corridor, error, onChange }) {
  const earliest = earliestSlot(now);
  return (
    <Labelled
      label={`${strings.declare.start} (${corridor.zone(start.at ?? now)})`}
      hint={strings.declare.earliest(corridor.dayTimeAndZone(earliest, now))}
      error={error}
    >
      <StartPicker
        {...{ start, earliest, corridor }}
        latest={latestStart(now)}
        onChange={(wall) => onChange({ wall, at: corridor.fromWall(wall) })}
      />
      {Boolean(error) && (
        <Button
          compact
          look="outline"
          icon="time-outline"
          label={strings.declare.useEarliest}
          onPress={() => onChange({ wall: corridor.toWall(earliest), at: earliest })}
        />
      )}
    </Labelled>
  );
}
