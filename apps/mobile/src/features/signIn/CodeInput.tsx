import { SIGN_IN_CODE_DIGITS } from '@plimsoll/training';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, tones } from '../../theme/tokens';
import { Field, Row, surfaces, Text } from '../../ui';

const LABEL = 'Sign-in code';
const PLACES = Array.from({ length: SIGN_IN_CODE_DIGITS }, (_, place) => place);

const digitsIn = (text: string) => text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_DIGITS);

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One real field lies unseen over the boxes, so that autofill, paste and screen readers work. */
export function CodeInput({ code, error, onChange }: CodeInputProps) {
  return (
    <Field label={LABEL} error={error}>
      <View>
        <Row aria-hidden>
          {PLACES.map((place) => (
            <View
              key={place}
              style={[
                surfaces.card,
                styles.box,
                place === code.length && surfaces.selected('accent'),
                !!error && styles.wrong,
              ]}
            >
              <Text variant="title" tabular>
                {code[place]}
              </Text>
            </View>
          ))}
        </Row>
        {/* It has no `maxLength`, which would cut a pasted "123 456" short. */}
        <TextInput
          aria-label={LABEL}
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          keyboardAppearance="dark"
          keyboardType="number-pad"
          value={code}
          onChangeText={(text) => onChange(digitsIn(text))}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderRadius: radii.md,
    borderColor: colors.outline,
  },
  wrong: { borderColor: tones.danger.solid, backgroundColor: colors.card },
  // iOS passes no touches to a view that is any fainter.
  unseen: { opacity: 0.02, color: colors.card },
});
