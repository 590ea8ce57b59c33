import {
  EXTEND_REFUSALS,
  extendDeadline,
  extendObstacle,
  extensionRoom,
} from '@hov-declare/core/declaration';
import { MINUTE, STEP_MINUTES } from '@hov-declare/core/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useHome } from '../../hooks/useHome';
import { useStatusNow } from '../../hooks/useServerNow';
import strings from '../../i18n/strings';
import { extendTrip } from '../../services/homeWrites';
import { toast } from '../../services/toast';
import { platesOf } from '../../utils/format';
import AppText from '../common/AppText';
import ConfirmSheet from '../common/ConfirmSheet';
import Failure, { WriteFailure } from '../common/Failure';
import Notice from '../common/Notice';
import DurationPicker from '../common/DurationPicker';

const words = strings.extend;
const QUICK_MINUTES = [15, 30, 60, 120];

export default function ExtendSheet({ declaration, onClose }) {
  const { sync, corridor, offline } = useHome();
  const now = useStatusNow();
  const [wanted, setWanted] = useState(30);
  const [endWhenSent, setEndWhenSent] = useState(Infinity);
  const { endAt } = declaration;
  const max = extensionRoom(declaration);
  const minutes = Math.min(wanted, max);
  const obstacle = extendObstacle(declaration, now);

  const action = useAction(() => {
    setEndWhenSent(endAt);
    return extendTrip(sync, declaration, minutes);
  });

  // It is done when the end has moved, even if the reply that said so was lost.
  const wasRefused = action.error && !action.error.unanswered;
  const hasMoved = endAt > endWhenSent && !wasRefused;
  const finish = useEffectEvent(() => {
    toast(words.done(corridor.dayAndTime(endAt, now)));
    onClose();
  });
  useEffect(() => {
    if (hasMoved) finish();
  }, [hasMoved]);
  if (hasMoved) return null;

  return (
    <ConfirmSheet
      title={words.title}
      keepLabel={words.keep}
      disabled={offline || obstacle}
      {...{ action, onClose }}
    >
      <AppText kind="strong">{platesOf(declaration)}</AppText>
      {obstacle ? (
        <Failure error={{ message: EXTEND_REFUSALS[obstacle] }} />
      ) : (
        <>
          <DurationPicker
            label={words.added}
            quick={QUICK_MINUTES}
            value={minutes}
            min={STEP_MINUTES}
            max={max}
            onChange={setWanted}
          />
          <Notice title={words.newEnd(corridor.dayTimeAndZone(endAt + minutes * MINUTE, now))}>
            {words.currentEnd(
              corridor.dayAndTime(endAt, now),
              corridor.dayAndTime(extendDeadline(declaration), now),
            )}
          </Notice>
          <WriteFailure error={action.error} />
        </>
      )}
    </ConfirmSheet>
  );
}
