import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme';

import { IconTile, type IconName } from '../Icon';
import { Text } from '../Text';

export interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is empty, or that could not be had. */
export function Notice({ icon, tone, title, message, children }: NoticeProps) {
  return (
    <View style={styles.notice}>
      <IconTile large icon={icon} tone={tone} />
      <Text role="heading" variant="heading" centered style={styles.title}>
        {title}
      </Text>
      <Text color="muted" centered selectable>
        {message}
      </Text>
      {!!children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 40,
    paddingHorizontal: 16,
  },
  title: { marginTop: 8 },
  buttons: { minWidth: 180, maxWidth: '100%', gap: 8, marginTop: 12 },
});
