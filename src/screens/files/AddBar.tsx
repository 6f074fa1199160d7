import { StyleSheet } from 'react-native';

import { AddButton } from '@/components/AddButton';
import { TransferStrip } from '@/components/files/TransferStrip';
import type { Listing } from '@/domain/file';
import { useBottomInset } from '@/hooks/useBottomInset';
import { t } from '@/i18n';
import { GUTTER } from '@/theme';

import { showAddMenu } from './addFlows';

const ROOM_FOR_BUTTON = 66;

/** The add button, and beside it any transfers. */
export function AddBar({ path, listing }: { path: string; listing?: Listing }) {
  const marginBottom = useBottomInset() + 16;
  return (
    <>
      <TransferStrip style={[styles.strip, { marginBottom }]} />
      {listing && (
        <AddButton compact label={t('common.add')} onPress={() => showAddMenu(path, listing)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: 12, marginLeft: GUTTER, marginRight: GUTTER + ROOM_FOR_BUTTON },
});
