import strings from '../../i18n/strings';
import { tones } from '../../theme/theme';
import Button from './Button';
import Sheet from './Sheet';

/** A sheet that asks before `action`, from `useAction`, is run. */
export default function ConfirmSheet({
  title,
  action,
  confirmLabel = strings.common.confirm,
  keepLabel,
  destructive,
  disabled,
  onClose,
  children,
}) {
  return (
    // It stays open while the action runs, so the outcome is always seen.
    <Sheet title={title} onClose={() => !action.busy && onClose()}>
      {children}
      <Button
        label={confirmLabel}
        icon="checkmark-circle"
        tone={destructive ? tones.destructive : tones.brand}
        disabled={disabled}
        busy={action.busy}
        onPress={() => action.run()}
      />
      <Button compact look="bare" label={keepLabel} disabled={action.busy} onPress={onClose} />
    </Sheet>
  );
}
