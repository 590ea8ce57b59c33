import { cancel, isLive, statusAt } from '@hov-declare/core/declaration';
import { useAction } from '../../hooks/useAction';
import { useHome } from '../../hooks/useHome';
import { useServerNow } from '../../hooks/useServerNow';
import strings from '../../i18n/strings';
import { cancelTrip } from '../../services/homeWrites';
import { toast } from '../../services/toast';
import { tones } from '../../theme/theme';
import { platesOf } from '../../utils/format';
import AppText from '../common/AppText';
import ConfirmSheet from '../common/ConfirmSheet';
import { WriteFailure } from '../common/Failure';
import Notice from '../common/Notice';

const words = strings.cancel;

// The server's own rule is tried at this instant, so the sheet cannot promise anything else.
function outcomeOf(declaration, now, corridor) {
  if (!isLive(declaration, now)) return [undefined, words.over];
  const cancelled = cancel(declaration, now);
  if (statusAt(cancelled, now) === 'cancelled') {
    return [
      words.neverStarts,
      words.neverStartsHint(corridor.dayTimeAndZone(declaration.startAt, now)),
    ];
  }
  const end = corridor.dayTimeAndZone(cancelled.endAt, now);
  return cancelled.endAt === declaration.endAt
    ? [words.endStays(end), words.endStaysHint]
    : [words.endsEarly(end), words.endsEarlyHint];
}

export default function CancelSheet({ declaration, onClose }) {
  const { sync, corridor, offline } = useHome();
  const now = useServerNow();
  const [outcome, hint] = outcomeOf(declaration, now, corridor);

  const action = useAction(async () => {
    const cancelled = await cancelTrip(sync, declaration);
    const neverStarts = statusAt(cancelled, now) === 'cancelled';
    toast(neverStarts ? words.done : words.doneUntil(corridor.dayAndTime(cancelled.endAt, now)));
    onClose();
  });

  return (
    <ConfirmSheet
      destructive
      title={words.title}
      keepLabel={words.keep}
      disabled={offline || !outcome}
      {...{ action, onClose }}
    >
      <AppText kind="strong">{platesOf(declaration)}</AppText>
      <Notice tone={tones.warning} title={outcome}>
        {hint}
      </Notice>
      <WriteFailure error={action.error} />
    </ConfirmSheet>
  );
}
