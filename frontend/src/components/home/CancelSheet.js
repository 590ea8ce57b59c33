import { cancel, isLive, statusAt } from '@hov-declare/core/declaration';
import { useAction } from '../../hooks/useAction';
import { useChangingDeclaration } from '../../hooks/useChangingDeclaration';
import { useServerNow } from '../../hooks/useServerNow';
import { useConnection, useProgram } from '../../hooks/useUserData';
import { useWrite } from '../../hooks/useWrite';
import strings from '../../i18n/strings';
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
    const start = corridor.dayAndStart(declaration.startAt, now, true);
    return [words.neverStarts, words.neverStartsHint(start)];
  }
  const end = corridor.dayTimeAndZone(cancelled.endAt, now);
  return cancelled.endAt === declaration.endAt
    ? [words.endStays(end), words.endStaysHint]
    : [words.endsEarly(end), words.endsEarlyHint];
}

export default function CancelSheet({ opened, onClose }) {
  const { corridor } = useProgram();
  const { canWrite } = useConnection();
  const now = useServerNow();
  const action = useAction(useWrite('cancel'));
  const { declaration } = useChangingDeclaration(opened, action, onClose);
  const [outcome, hint] = outcomeOf(declaration, now, corridor);
  const { length } = declaration.vehicles;

  return (
    <ConfirmSheet
      title={words.title}
      deed={words.confirm}
      keepLabel={words.keep}
      disabled={!canWrite || !outcome}
      action={{ ...action, run: () => action.run(declaration) }}
      onClose={onClose}
    >
      {length > 1 ? (
        <Notice tone={tones.danger} title={words.shared(length)}>
          {platesOf(declaration)}
        </Notice>
      ) : (
        <AppText kind="strong">{platesOf(declaration)}</AppText>
      )}
      <Notice tone={tones.warning} title={outcome}>
        {hint}
      </Notice>
      <WriteFailure error={action.error} />
    </ConfirmSheet>
  );
}
