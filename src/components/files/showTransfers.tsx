import { useEffect } from 'react';
import { View } from 'react-native';

import { failedWith } from '@/domain/failure';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { formatBytes, formatUsage } from '@/i18n/format';
import { switchRoute } from '@/stores/fileQueries';
import { present } from '@/stores/overlays';
import {
  isActive,
  removeTransfers,
  retryTransfer,
  shareTransfer,
  useTransfers,
  type Transfer,
} from '@/stores/transfers';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IconButton } from '../IconButton';
import { Meter } from '../Meter';
import { Row } from '../Row';
import { confirmReplace } from './confirmReplace';
import { ListSheet } from './ListSheet';

const TONES = { waiting: 'neutral', running: 'accent', done: 'success', failed: 'danger' } as const;

export const showTransfers = () => present((close) => <TransfersSheet onClose={close} />);

function TransfersSheet({ onClose }: { onClose: () => void }) {
  const transfers = useTransfers((state) => state.transfers);
  const hasDownloads = transfers.some(({ direction }) => direction === 'download');
  useEffect(() => {
    if (transfers.length === 0) onClose();
  }, [transfers, onClose]);

  return (
    <ListSheet
      title={t('transfers.title')}
      subtitle={hasDownloads ? t('transfers.keptUntil') : undefined}
      items={transfers}
      keyOf={({ id }) => String(id)}
      renderRow={(transfer) => <TransferRow transfer={transfer} />}
      onClose={onClose}
      footer={<BulkButtons transfers={transfers} />}
    />
  );
}

function BulkButtons({ transfers }: { transfers: Transfer[] }) {
  const isBusy = transfers.some(isActive);
  const failed = transfers.filter(({ failure }) => failure && failure.kind !== 'alreadyExists');
  const ftpIsBlocked = failed.some(({ failure }) =>
    failedWith(
      failure,
      'passiveDataFailed',
      'activeDataFailed',
      'cannotListen',
      'ftpDataNotSecured',
    ),
  );
  const retryAll = useTask(async () => {
    if (ftpIsBlocked) await switchRoute('panel');
    for (const transfer of failed) retryTransfer(transfer);
  });
  return (
    <ButtonRow>
      <Button
        variant="tinted"
        tone={isBusy ? 'danger' : 'accent'}
        label={t(isBusy ? 'transfers.cancelAll' : 'transfers.clear')}
        onPress={() => removeTransfers(isBusy ? isActive : () => true)}
      />
      {(ftpIsBlocked || failed.length > 1) && (
        <Button
          needsServer
          label={t(ftpIsBlocked ? 'files.route.use.panel' : 'transfers.retryAll')}
          busy={retryAll.busy}
          onPress={retryAll.run}
        />
      )}
    </ButtonRow>
  );
}

function describe({ state, direction, failure, doneBytes, totalBytes }: Transfer) {
  if (failure) return failure.message;
  if (state === 'running') return formatUsage(doneBytes, totalBytes, formatBytes);
  const stage = t(state === 'done' ? `transfers.done.${direction}` : 'transfers.waiting');
  return `${stage} · ${formatBytes(totalBytes)}`;
}

function TransferRow({ transfer }: { transfer: Transfer }) {
  const { id, name, state, direction, doneBytes, totalBytes } = transfer;
  const online = useOnline();

  async function retry() {
    if (!failedWith(transfer.failure, 'alreadyExists')) retryTransfer(transfer);
    else if (await confirmReplace([transfer])) retryTransfer(transfer, { overwrite: true });
  }

  return (
    <Row
      title={name}
      detail={describe(transfer)}
      lines={state === 'failed' ? 0 : 2}
      icon={`cloud-${direction}-outline`}
      tone={TONES[state]}
      control={
        <View style={{ flexDirection: 'row' }}>
          <ShareButton transfer={transfer} />
          {state === 'failed' && (
            <IconButton
              variant="plain"
              icon="refresh"
              label={t('transfers.retry', { name })}
              disabled={!online}
              onPress={retry}
            />
          )}
          <IconButton
            variant="plain"
            icon="close"
            label={t(isActive(transfer) ? 'transfers.cancel' : 'transfers.remove', { name })}
            onPress={() => removeTransfers((other) => other.id === id)}
          />
        </View>
      }
    >
      {state === 'running' && <Meter share={doneBytes / Math.max(1, totalBytes)} />}
    </Row>
  );
}

export function ShareButton({ transfer }: { transfer: Transfer }) {
  const share = useTask(() => shareTransfer(transfer));
  if (transfer.state !== 'done' || transfer.direction !== 'download') return null;
  return (
    <IconButton
      variant="plain"
      icon="share-outline"
      label={t('transfers.share', { name: transfer.name })}
      onPress={share.run}
    />
  );
}
