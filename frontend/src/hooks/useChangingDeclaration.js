import { useEffect } from 'react';
import strings from '../i18n/strings';
import { toast } from '../services/toast';
import { useHome } from './useUserData';

/**
 * The declaration that a sheet is about, as it is now. If another phone cancels it, the sheet
 * closes and says why, unless its own `action` is under way or has a refusal to show.
 */
export function useChangingDeclaration(opened, action, onClose) {
  const current = useHome().home.declarations.find(({ id }) => id === opened.id);
  const isCancelled = !current || current.cancelledAt !== null;
  const isAbandoned = isCancelled && !action.busy && !action.error && !action.isDone;
  useEffect(() => {
    if (isAbandoned) toast(strings.extend.cancelledElsewhere);
    if (isAbandoned || action.isDone) onClose();
  }, [isAbandoned, action.isDone, onClose]);
  return { declaration: isCancelled ? opened : current, isCancelled };
}
