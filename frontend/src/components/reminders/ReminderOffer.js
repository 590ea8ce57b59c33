import { useState } from 'react';
import { Platform } from 'react-native';
import words from '../../i18n/reminders';
import { hasExactAlarmSetting, openExactAlarmSetting } from '../../services/notifications';
import { turnOffReminders, turnOnReminders, useReminderStore } from '../../services/reminders';
import { toast } from '../../services/toast';
import ButtonRow from '../common/ButtonRow';
import Row from '../common/Row';

function Question({ icon, title, reason, no, yes }) {
  return (
    <Row
      testID="reminder-offer"
      icon={icon}
      title={title}
      caption={reason}
      footer={<ButtonRow buttons={[{ ...no, look: 'outline' }, yes]} />}
    />
  );
}

/** A card that asks once whether to turn reminders on, and on Android then for exact alarms. */
export default function ReminderOffer() {
  const setting = useReminderStore((state) => state.setting);
  const [asksForAlarms, setAsksForAlarms] = useState(false);
  const { offer, exactAlarms } = words;

  async function accept() {
    // Set first, so that the card changes in place and does not blink out between its questions.
    setAsksForAlarms(hasExactAlarmSetting());
    await turnOnReminders();
    const isOn = useReminderStore.getState().setting === 'on';
    if (!isOn) setAsksForAlarms(false);
    toast(isOn ? offer.on : offer.off);
  }

  function allowAlarms() {
    setAsksForAlarms(false);
    openExactAlarmSetting();
  }

  if (setting === 'notAsked') {
    return (
      <Question
        icon="notifications"
        title={offer.title}
        reason={Platform.OS === 'web' ? offer.reasonInBrowser : offer.reason}
        no={{ label: offer.decline, onPress: turnOffReminders }}
        yes={{ label: offer.accept, onPress: accept }}
      />
    );
  }
  if (setting !== 'on' || !asksForAlarms) return null;
  return (
    <Question
      icon="alarm"
      title={exactAlarms.title}
      reason={exactAlarms.reason}
      no={{ label: exactAlarms.skip, onPress: () => setAsksForAlarms(false) }}
      yes={{ label: exactAlarms.open, onPress: allowAlarms }}
    />
  );
}
