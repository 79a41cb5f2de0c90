import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { extractInviteCode } from '@/utils/invite-code';
import { CodeBoxes } from './CodeBoxes';

export interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input covers the six boxes, so paste and backspace work as in any field. */
export function CodeInput({ code, onChange, isInvalid }: CodeInputProps): ReactElement {
  const { t } = useTranslation('groups');
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <CodeBoxes
        code={code}
        backgroundColor="$card"
        activeIndex={isFocused ? code.length : undefined}
        isInvalid={isInvalid}
      />
      <TextInput
        aria-label={t('invite.code')}
        value={code}
        onChangeText={(text) => onChange(extractInviteCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={code === ''}
        selectTextOnFocus
        caretHidden
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touch to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
