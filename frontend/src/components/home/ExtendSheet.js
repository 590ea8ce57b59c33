import {
  EXTEND_REFUSALS,
  extendDeadline,
  extendObstacle,
  extensionRoom,
} from '@hov-declare/core/declaration';
import { MINUTE, STEP_MINUTES } from '@hov-declare/core/limits';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useChangingDeclaration } from '../../hooks/useChangingDeclaration';
import { useHomeNow } from '../../hooks/useServerNow';
import { useWrite } from '../../hooks/useWrite';
import strings from '../../i18n/strings';
import { platesOf } from '../../utils/format';
import AppText from '../common/AppText';
import ConfirmSheet from '../common/ConfirmSheet';
import DurationPicker from '../common/DurationPicker';
import { WriteFailure } from '../common/Failure';
import Notice from '../common/Notice';

const words = strings.extend;
const QUICK_MINUTES = [15, 30, 60, 120];

export default function ExtendSheet({ opened, firstMinutes = 30, onClose }) {
  const { now, corridor, canWrite } = useHomeNow();
  const [wanted, setWanted] = useState(firstMinutes);
  const [sent, setSent] = useState(null);
  const action = useAction(useWrite('extend'));
  const current = useChangingDeclaration(opened, action, onClose);

  // Once sent, the sheet holds still: its own extension must not be added to again.
  const isSent = action.busy || action.isDone;
  const declaration = isSent ? sent.declaration : current.declaration;
  const max = extensionRoom(declaration);
  const minutes = isSent ? sent.minutes : Math.min(wanted, max);
  const obstacle =
    !isSent && (current.isCancelled ? 'cancelled' : extendObstacle(declaration, now));

  function confirm() {
    setSent({ declaration, minutes });
    action.run({ declaration, minutes });
  }
  return (
    <ConfirmSheet
      title={words.title}
      keepLabel={words.keep}
      disabled={!canWrite || Boolean(obstacle)}
      action={{ ...action, run: confirm }}
      onClose={onClose}
    >
      <AppText kind="strong">{platesOf(declaration)}</AppText>
      {!obstacle && (
        <>
          <DurationPicker
            label={words.added}
            quick={QUICK_MINUTES}
            value={minutes}
            min={STEP_MINUTES}
            max={max}
            onChange={setWanted}
          />
          <Notice
            title={words.newEnd(corridor.dayTimeAndZone(declaration.endAt + minutes * MINUTE, now))}
          >
            {words.currentEnd(
              corridor.dayAndTime(declaration.endAt, now),
              corridor.dayAndTime(extendDeadline(declaration), now),
            )}
          </Notice>
        </>
      )}
      <WriteFailure error={obstacle ? { message: EXTEND_REFUSALS[obstacle] } : action.error} />
    </ConfirmSheet>
  );
}
