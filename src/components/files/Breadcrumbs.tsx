import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HOME, pathParts, showPath } from '@/domain/remotePath';
import { t } from '@/i18n';
import { GUTTER } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  path: string;
  /** Shown at the far end, such as a count. */
  note?: string;
  onOpen: (folder: string) => void;
}

export function Breadcrumbs({ path, note, onOpen }: Props) {
  const trail = useRef<ScrollView>(null);
  const parts = pathParts(path);
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('files.home')}
        disabled={path === HOME}
        onPress={() => onOpen(HOME)}
        style={[styles.crumb, styles.home]}
      >
        <Icon name="home-outline" size={18} color="muted" />
        {path === HOME && <Text variant="label">{t('files.home')}</Text>}
      </Touchable>
      <ScrollView
        ref={trail}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => trail.current?.scrollToEnd({ animated: false })}
        onLayout={() => trail.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.trail}
      >
        {parts.map((part, index) => {
          const folder = `/${parts.slice(0, index + 1).join('/')}`;
          const isOpen = folder === path;
          return (
            <Fragment key={folder}>
              <Icon name="chevron-forward" size={14} color="muted" />
              <Touchable disabled={isOpen} onPress={() => onOpen(folder)} style={styles.crumb}>
                <Text variant="label" color={isOpen ? 'ink' : 'muted'} numberOfLines={1}>
                  {showPath(part)}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </ScrollView>
      {!!note && (
        <Text variant="detail" color="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

// The house lines up with the gutter, and its target reaches out past it.
const HOME_PADDING = 13;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER - HOME_PADDING,
    paddingRight: GUTTER,
  },
  trail: { alignItems: 'center' },
  crumb: {
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
  home: { paddingHorizontal: HOME_PADDING },
  note: { flexShrink: 0, marginLeft: 8 },
});
