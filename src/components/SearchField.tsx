import { View } from 'react-native';

import { t } from '@/i18n';
import { radius, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChange,
  placeholder = t('common.search'),
  autoFocus,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="muted" />
      <Input
        role="searchbox"
        aria-label={t('common.search')}
        enterKeyHint="search"
        {...{ value, placeholder, autoFocus }}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radius.card,
    backgroundColor: palette.well,
  },
  input: { paddingHorizontal: 8, paddingVertical: 10 },
}));
