import Button from '../components/common/Button';
import Page from '../components/common/Page';
import Placeholder from '../components/common/Placeholder';
import strings from '../i18n/strings';
import { tones } from '../theme/theme';

const words = strings.safeUse;

export default function SafeUseScreen({ lockedSeconds, onParked, onDriving }) {
  const answers = lockedSeconds === 0 && (
    <>
      <Button label={words.parked} icon="checkmark-circle" onPress={onParked} />
      <Button label={words.driving} icon="speedometer-outline" look="outline" onPress={onDriving} />
    </>
  );
  return (
    <Page title={strings.common.appName} footer={answers}>
      {lockedSeconds === 0 && (
        <Placeholder icon="car-sport" title={words.question} hint={words.advice} />
      )}
      {lockedSeconds > 0 && (
        <Placeholder
          icon="lock-closed"
          tone={tones.warning}
          title={words.locked}
          hint={words.unlocksIn(lockedSeconds)}
        />
      )}
    </Page>
  );
}
