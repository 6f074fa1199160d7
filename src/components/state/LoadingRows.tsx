import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { t } from '@/i18n';
import { radius, themedStyles } from '@/theme';

import { Card } from '../Card';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%', '45%'] as const;

const PULSE: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Stands where a list's rows are about to appear. */
export function LoadingRows() {
  const styles = useStyles();
  const isStill = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, !isStill && PULSE]}
    >
      {TITLE_WIDTHS.map((width, index) => (
        <Card key={width} style={[styles.row, { opacity: 1 - index / TITLE_WIDTHS.length }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.detail]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  rows: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  tile: { width: 40, height: 40, borderRadius: radius.card, backgroundColor: palette.divider },
  lines: { flex: 1, gap: 9 },
  line: { height: 11, borderRadius: radius.small, backgroundColor: palette.divider },
  detail: { width: '35%', height: 8 },
}));
