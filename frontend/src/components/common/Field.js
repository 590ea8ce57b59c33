import { useState } from 'react';
import { TextInput, View } from 'react-native';
import strings from '../../i18n/strings';
import styles from '../../styles/controls.styles';
import { colors } from '../../theme/theme';
import Icon from './Icon';
import Labelled from './Labelled';
import Tappable from './Tappable';

// The keyboard and autofill for each kind of field.
const KINDS = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { autoComplete: 'email', inputMode: 'email' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  username: { autoComplete: 'username' },
  password: { autoComplete: 'current-password' },
  newPassword: { autoComplete: 'new-password' },
  digits: { autoComplete: 'off', inputMode: 'numeric' },
  code: { autoComplete: 'off', autoCapitalize: 'characters' },
  words: { autoComplete: 'off', autoCapitalize: 'sentences' },
};

export default function Field({
  label,
  hint,
  error,
  attempt,
  kind,
  value,
  onChange,
  onSubmit,
  readOnly,
}) {
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  return (
    <Labelled label={label} hint={!error && hint} error={error} attempt={attempt}>
      <View style={[styles.box, error && styles.faulty, readOnly && styles.fixed]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          maxFontSizeMultiplier={2}
          autoCorrect={false}
          {...KINDS[kind]}
          secureTextEntry={isSecret && !isRevealed}
          value={value}
          readOnly={readOnly}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {isSecret && (
          <Tappable
            label={isRevealed ? strings.common.conceal : strings.common.reveal}
            onPress={() => setRevealed(!isRevealed)}
            style={styles.square}
          >
            <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color={colors.muted} />
          </Tappable>
        )}
      </View>
    </Labelled>
  );
}
