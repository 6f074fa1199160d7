import { AddButton } from '@/components/AddButton';
import { TransferStrip } from '@/components/files/TransferStrip';
import type { Listing } from '@/domain/file';
import { useBottomInset } from '@/hooks/useBottomInset';
import { t } from '@/i18n';
import { GUTTER, themedStyles } from '@/theme';

import { showAddMenu } from './addFlows';

const ROOM_FOR_BUTTON = 66;

/** The transfers beside the add button, floating over the end of the list. */
export function AddBar({ path, listing }: { path: string; listing?: Listing }) {
  const styles = useStyles();
  const bottom = useBottomInset() + 16;
  return (
    <>
      <TransferStrip style={[styles.strip, { bottom }]} />
      {listing && (
        <AddButton compact label={t('common.add')} onPress={() => showAddMenu(path, listing)} />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER + ROOM_FOR_BUTTON,
    borderColor: palette.divider,
    boxShadow: `0 4px 16px ${palette.shade}`,
  },
}));
