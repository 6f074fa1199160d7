import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radius, usePalette } from '@/theme';

import { Icon } from './Icon';
import type { Action } from './overlay/showActions';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  itemKey: string;
  actions: Action[];
  /** The end of a swipe must not count as a tap on the row. */
  children: (swiped: boolean) => ReactNode;
}

/** A shortcut only: a screen reader cannot swipe, so offer the same actions by a button too. */
export function SwipeRow({ itemKey, actions, children }: Props) {
  const { tones } = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedKey, setSwipedKey] = useState<string>();
  // The list recycles rows, and an open one would otherwise stay open for its next item.
  useLayoutEffect(() => swipeable.current?.reset(), [itemKey]);

  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ label, icon, destructive, onPress }) => (
        <Touchable
          key={label}
          tabIndex={-1}
          onPress={() => {
            swipeable.current?.close();
            onPress();
          }}
          style={[
            styles.action,
            { backgroundColor: tones[destructive ? 'danger' : 'accent'].fill },
          ]}
        >
          <Icon name={icon} color="onFill" />
          <Text variant="small" color="onFill" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedKey(itemKey)}
      onSwipeableClose={() => setSwipedKey(undefined)}
    >
      {children(swipedKey === itemKey)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8, paddingLeft: 8 },
  action: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: radius.card,
  },
});
