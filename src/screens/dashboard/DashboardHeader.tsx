import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/Gradient';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { AccountInfo } from '@/domain/account';
import { useOnline } from '@/hooks/useOnline';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { t } from '@/i18n';
import { contentColumn, GUTTER, radius, themedStyles } from '@/theme';

export function DashboardHeader({ info }: { info: AccountInfo }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + 16;
  const facts = [
    [t('dashboard.ip'), info.ip],
    [t('dashboard.server'), info.serverName],
    [t('dashboard.php'), info.phpVersion],
  ];

  return (
    <Gradient kind={useOnline() ? 'action' : 'offline'} style={[styles.header, { paddingTop }]}>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.column}>
        <View style={styles.titleLine}>
          <IconButton
            variant="onGradient"
            icon="chevron-back"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <View style={styles.titles}>
            <Text variant="detail" color="onFill" numberOfLines={1}>
              {[info.mainDomain, info.plan && t('dashboard.plan', { plan: info.plan })]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text
              role="heading"
              variant="title"
              color="onFill"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {useOpenProfile()?.label}
            </Text>
          </View>
        </View>
        <View style={styles.facts}>
          {facts.map(([label, value]) => (
            <View key={label} accessible style={styles.fact}>
              <Text variant="detail" color="onFill">
                {label}
              </Text>
              <Text variant="label" color="onFill" numberOfLines={1}>
                {value || '—'}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Gradient>
  );
}

const useStyles = themedStyles((palette) => ({
  header: {
    marginBottom: 16,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  column: { ...contentColumn, gap: 14, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 6,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: radius.card,
    backgroundColor: palette.shade,
  },
  fact: { maxWidth: '100%' },
}));
