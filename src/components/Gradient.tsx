import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { usePalette } from '@/theme';

export function Gradient({
  kind = 'action',
  ...props
}: ViewProps & { kind?: 'action' | 'summary' | 'offline' }) {
  const colors = usePalette()[`${kind}Gradient`];
  return <LinearGradient colors={colors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
