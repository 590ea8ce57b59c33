import { Fragment } from 'react';
import { View } from 'react-native';
import styles from '../../styles/DeclarationScreen.styles';
import { colors } from '../../theme/theme';
import AppText from '../common/AppText';

/** A declaration's events in order, under a heading wherever the day or the zone changes. */
export default function Timeline({ events }) {
  return (
    <View>
      {events.map(({ label, day, time, note, isAhead }, at) => (
        <Fragment key={at}>
          {day !== events[at - 1]?.day && (
            <AppText kind="label" color={colors.muted} style={styles.day}>
              {day}
            </AppText>
          )}
          <View accessible style={styles.event}>
            <View style={styles.track}>
              <View style={[styles.dot, !isAhead && styles.pastDot]} />
              {day === events[at + 1]?.day && <View style={styles.line} />}
            </View>
            <View style={styles.eventWords}>
              <View style={styles.eventLine}>
                <AppText kind="strong">{label}</AppText>
                <AppText color={colors.muted}>{time}</AppText>
              </View>
              {note && (
                <AppText kind="note" color={colors.muted}>
                  {note}
                </AppText>
              )}
            </View>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
