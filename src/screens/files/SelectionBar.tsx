import { View } from 'react-native';

import { confirmDeleteFiles } from '@/components/files/deleteFlows';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { toast } from '@/stores/toasts';
import { startDownload } from '@/stores/transfers';
import { themedStyles } from '@/theme';

import { action } from './menuActions';
import { askMove } from './moveFlows';
import { askCompress, askCopy } from './panelFlows';
import type { Selection } from './useSelection';

const MAX_DOWNLOADS = 200;

interface Props {
  path: string;
  selection: Selection;
  panelIsDown: boolean;
}

export function SelectionBar({ path, selection: { files, end }, panelIsDown }: Props) {
  const styles = useStyles();
  const isReady = useOnline() && files.length > 0;

  function download() {
    if (files.length > MAX_DOWNLOADS)
      return toast.note(t('transfers.tooMany', { count: MAX_DOWNLOADS }));
    files.forEach(startDownload);
    return true;
  }

  // Each answers whether it went ahead. If not, the selection stays.
  const jobs = [
    { ...action('download', download), isPossible: !files.some(({ isDir }) => isDir) },
    { ...action('move', () => askMove(files, path)), isPossible: true },
    { ...action('copy', () => askCopy(files, path)), isPossible: !panelIsDown },
    { ...action('compress', () => askCompress(files)), isPossible: !panelIsDown },
    { ...action('delete', async () => (await confirmDeleteFiles(files)).length), isPossible: true },
  ];

  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom: useBottomInset() + 8 }]}>
      {jobs.map(({ label, icon, destructive, isPossible, onPress }) => {
        const disabled = !isReady || !isPossible;
        const color = destructive ? 'danger' : 'accent';
        return (
          <Touchable
            key={label}
            aria-label={label}
            disabled={disabled}
            onPress={async () => (await onPress()) && end()}
            style={[styles.job, disabled && styles.disabled]}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.raised,
  },
  job: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  disabled: { opacity: 0.4 },
}));
