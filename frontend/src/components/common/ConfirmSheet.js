import strings from '../../i18n/strings';
import { tones } from '../../theme/theme';
import Button from './Button';
import Sheet from './Sheet';

/** A sheet that asks before `action`, from `useAction`, is run. One that destroys names its `deed`. */
export default function ConfirmSheet({
  title,
  action,
  deed,
  keepLabel,
  disabled,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Button
        label={deed ?? strings.common.confirm}
        icon={deed ? undefined : 'checkmark-circle'}
        tone={deed ? tones.destructive : tones.brand}
        disabled={disabled}
        busy={action.busy}
        onPress={action.run}
      />
      <Button
        compact
        look="bare"
        // Once it is sent, closing the sheet does not stop it.
        label={action.busy ? strings.common.close : keepLabel}
        onPress={onClose}
      />
    </Sheet>
  );
}
