import strings from '../../i18n/strings';
import { tones } from '../../theme/theme';
import AppText from '../common/AppText';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';

const words = strings.vehicles;

/** Whether the server's refusal of a save is a question, which the user can answer with a yes. */
export const isQuestion = (refusal) =>
  Boolean(refusal?.canTakeOver) || refusal?.code === 'would_be_rejected';

/** Asks before a save takes another account's transponder, or spoils a verified vehicle. */
export default function SaveQuestion({ refusal, vehicle, onAgree, onClose }) {
  if (refusal.canTakeOver) {
    return (
      <ConfirmSheet
        title={words.takeOverTitle}
        deed={words.takeOver}
        keepLabel={words.leaveLinked}
        action={{ run: () => onAgree({ takeOver: true }) }}
        onClose={onClose}
      >
        {words.takeOverHints.map((hint) => (
          <AppText key={hint}>{hint}</AppText>
        ))}
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      title={words.replaceTitle(vehicle.plate)}
      deed={words.replace}
      keepLabel={strings.leaving.keepEditing}
      action={{ run: () => onAgree({ replacesVerified: true }) }}
      onClose={onClose}
    >
      <Notice tone={tones.warning}>{refusal.message}</Notice>
      <AppText>{words.replaceHint}</AppText>
    </ConfirmSheet>
  );
}
