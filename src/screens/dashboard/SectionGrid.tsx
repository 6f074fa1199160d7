import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';

import { SECTIONS } from './sections';

export function SectionGrid() {
  const navigation = useNavigation();
  const online = useOnline();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width / fontScale < 340 ? '33.3%' : '25%';

  return (
    <View style={styles.grid}>
      {SECTIONS.map(({ route, icon, tone }) => {
        const disabled = !online && route !== 'Feedback';
        return (
          <Touchable
            key={route}
            disabled={disabled}
            onPress={() => navigation.navigate(route)}
            style={[styles.tile, { width: columnWidth }]}
          >
            <IconTile large icon={icon} tone={disabled ? 'neutral' : tone} />
            <Text
              variant="small"
              color={disabled ? 'muted' : 'ink'}
              centered
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {t(`dashboard.sections.${route}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
  tile: { alignItems: 'center', gap: 6 },
  label: { fontWeight: '500' },
});
