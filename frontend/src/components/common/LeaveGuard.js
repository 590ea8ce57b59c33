import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import strings from '../../i18n/strings';
import ConfirmSheet from './ConfirmSheet';

/** Asks before typed text is lost by going back. Goes back by itself once `isFinished`. */
export default function LeaveGuard({ isDirty, isFinished }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isDirty && !isFinished, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function discard() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }
  return (
    leaving && (
      <ConfirmSheet
        destructive
        title={strings.common.discardTitle}
        confirmLabel={strings.common.discard}
        keepLabel={strings.common.keepEditing}
        action={{ run: discard }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
