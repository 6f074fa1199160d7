import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/Gradient';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { AccountInfo } from '@/domain/account';
import { useOnline } from '@/hooks/useOnline';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { t } from '@/i18n';
import { contentColumn, GUTTER, radius } from '@/theme';

export function DashboardHeader({ info, children }: { info: AccountInfo; children: ReactNode }) {
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + 16;
  const online = useOnline();

  return (
    <Gradient kind={online ? 'action' : 'offline'} style={[styles.header, { paddingTop }]}>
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
          <IconButton
            variant="onGradient"
            icon="search-outline"
            label={t('common.search')}
            disabled={!online}
            onPress={() => navigation.navigate('Search')}
          />
        </View>
        {children}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    marginBottom: 16,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  column: { ...contentColumn, gap: 14, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
