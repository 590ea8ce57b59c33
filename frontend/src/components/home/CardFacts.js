import { View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import styles from '../../styles/Card.styles';
import { colors } from '../../theme/theme';
import AppText from '../common/AppText';

/** Small labelled values under a rule. A fact has a `value`, or an element that `shows` one. */
export default function CardFacts({ facts, look }) {
  const { isLarge } = useTextScale();
  if (facts.length === 0) return null;
  return (
    <View style={[styles.facts, isLarge && styles.stacked, { borderTopColor: look.line }]}>
      {facts.map(({ label, value, shows, isKey }) => (
        <View key={label} style={isLarge ? styles.wideFact : styles.fact}>
          <AppText kind="note" color={isKey ? colors.amberLight : look.soft}>
            {label}
          </AppText>
          {shows ?? (
            <AppText kind="strong" color={isKey ? colors.amberLight : look.ink} center>
              {value}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
