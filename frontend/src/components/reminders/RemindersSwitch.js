import { Linking, Platform, Switch } from 'react-native';
import words from '../../i18n/reminders';
import { hasExactAlarmSetting, openExactAlarmSetting } from '../../services/notifications';
import { turnOffReminders, turnOnReminders, useReminderStore } from '../../services/reminders';
import styles from '../../styles/reminders.styles';
import { colors, tones } from '../../theme/theme';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Row from '../common/Row';

const IS_WEB = Platform.OS === 'web';

function SystemSetting({ tone, reason, label, onOpen }) {
  return (
    <>
      <Notice tone={tone}>{reason}</Notice>
      <Button compact look="outline" label={label} onPress={onOpen} style={styles.underNotice} />
    </>
  );
}

function stepOutsideApp(setting) {
  if (setting === 'refused' && IS_WEB) {
    return <Notice tone={tones.warning}>{words.setting.refusedInBrowser}</Notice>;
  }
  if (setting === 'refused') {
    return (
      <SystemSetting
        tone={tones.warning}
        reason={words.setting.refused}
        label={words.setting.openSettings}
        onOpen={() => Linking.openSettings()}
      />
    );
  }
  // The app cannot find out whether exact alarms are allowed, so this stays.
  if (setting === 'on' && hasExactAlarmSetting()) {
    const { reason, open } = words.exactAlarms;
    return <SystemSetting reason={reason} label={open} onOpen={openExactAlarmSetting} />;
  }
  return null;
}

/** Account's switch for this phone's reminders. It needs no connection. */
export default function RemindersSwitch() {
  const setting = useReminderStore((state) => state.setting);
  const { title, hint, browserLimit } = words.setting;
  return (
    <Row
      icon="notifications"
      title={title}
      caption={IS_WEB ? `${hint} ${browserLimit}` : hint}
      footer={stepOutsideApp(setting)}
      trailing={
        <Switch
          aria-label={title}
          value={setting === 'on'}
          onValueChange={(isOn) => (isOn ? turnOnReminders() : turnOffReminders())}
          trackColor={{ true: colors.teal, false: colors.muted }}
          hitSlop={12}
        />
      }
    />
  );
}
