import strings from '../../i18n/strings';
import { colors } from '../../theme/theme';
import { platesOf } from '../../utils/format';
import AppText from '../common/AppText';

const words = strings.declare;

/** What Confirm will do, or why it cannot yet. */
export default function Summary({ plan, now, corridor }) {
  const { ready } = plan;
  const time = (instant) => corridor.dayTimeAndZone(instant, now);
  const start = ready && (ready.isNow ? words.about(time(ready.startAt)) : time(ready.startAt));
  return (
    <AppText testID="summary" kind="note" color={colors.tealDark} center>
      <AppText kind="strong" color={colors.tealDark}>
        {ready ? strings.common.window(start, time(ready.endAt)) : plan.prompt || words.fixFirst}
      </AppText>
      {ready && `\n${words.who(platesOf(plan), ready.request.occupants)}`}
      {plan.replacement && (
        <AppText kind="strongNote" color={colors.amberDark}>{`\n${plan.replacement}`}</AppText>
      )}
    </AppText>
  );
}
