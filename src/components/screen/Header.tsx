import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenProfile } from '@/hooks/useOpenProfile';
import { t } from '@/i18n';
import { GUTTER, type Tone } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface HeaderProps {
  title: string;
  /** Follows the open server's name, which is always shown. */
  note?: { text: string; icon?: IconName; tone?: Tone };
  /** Icon buttons at the far end. */
  actions?: ReactNode;
  /** Replaces going back; null on the first screen. */
  onBack?: (() => void) | null;
}

export function Header({ title, note, actions, onBack }: HeaderProps) {
  const navigation = useNavigation();
  const subtitle = [useOpenProfile()?.label, note?.text].filter(Boolean).join(' · ');
  const isFirst = onBack === null;
  // A file's name would break at any letter, and its ending says the most.
  const isOneWord = !title.includes(' ');
  return (
    <View style={styles.header}>
      {!isFirst && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isFirst ? 'figure' : 'title'}
          numberOfLines={isOneWord ? 1 : 2}
          ellipsizeMode={isOneWord ? 'middle' : 'tail'}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {!isFirst && subtitle !== '' && (
          <View style={styles.subtitle}>
            {note?.icon && <Icon name={note.icon} size={12} color={note.tone} />}
            <Text variant="detail" color="muted" numberOfLines={1} ellipsizeMode="middle">
              {subtitle}
            </Text>
          </View>
        )}
      </View>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
  },
  titles: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
