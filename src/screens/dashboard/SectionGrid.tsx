import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { featuresQuery } from '@/stores/accountQueries';

import { useExtra } from './extras';
import { FEATURES_OF, SECTIONS } from './sections';

export function SectionGrid() {
  const navigation = useNavigation();
  const online = useOnline();
  const features = useExtra(featuresQuery);
  const columnWidth = useIsNarrow() ? '33.3%' : '25%';

  return (
    <View style={styles.grid}>
      {SECTIONS.map(({ route, icon, tone }) => {
        const name = t(`dashboard.sections.${route}`);
        const disabled = !online && route !== 'Feedback';
        // It still opens: which feature guards which call is not documented, so the server decides.
        const isOff = FEATURES_OF[route]?.every((feature) => features?.[feature] === false);
        return (
          <Touchable
            key={route}
            aria-label={name}
            accessibilityHint={isOff ? t('dashboard.offByHost') : undefined}
            disabled={disabled}
            onPress={() => navigation.navigate(route)}
            style={[styles.tile, { width: columnWidth }]}
          >
            <IconTile large icon={icon} tone={disabled || isOff ? 'neutral' : tone} />
            <Text
              variant="small"
              color={disabled || isOff ? 'muted' : 'ink'}
              centered
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {name}
            </Text>
            {isOff && (
              <Text variant="tag" color="warning" centered maxFontSizeMultiplier={1.5}>
                {t('dashboard.off')}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
  tile: { alignItems: 'center' },
  label: { marginTop: 6, fontWeight: '500' },
});
