import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';

export interface ExpenseSubtitleProps {
  text: string;
  attribution: string | null;
}

const TEXT_PROPS = { variant: 'caption', color: 'textMuted', numberOfLines: 1 } as const;

/** A line that is too long truncates `text` and keeps `attribution`. */
export function ExpenseSubtitle({ text, attribution }: ExpenseSubtitleProps): ReactElement {
  if (text === '' || attribution === null) {
    return <AppText {...TEXT_PROPS}>{attribution ?? text}</AppText>;
  }
  return (
    <View style={styles.line}>
      <AppText {...TEXT_PROPS}>{text}</AppText>
      <AppText {...TEXT_PROPS} style={styles.author}>{`\u00a0· ${attribution}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  author: { flexShrink: 0, maxWidth: '60%' },
});
