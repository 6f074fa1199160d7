import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { quotaMegabytes } from '@/domain/rules';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { formatMegabytes, formatQuota } from '@/i18n/format';
import { present } from '@/stores/overlays';
import { toast } from '@/stores/toasts';

import { Banner } from '../Banner';
import { FormSheet } from './FormSheet';
import { QuotaField } from './QuotaField';

interface Change {
  name: string;
  usedMB: number;
  quotaMB: number | null;
  capMB?: number | null;
  /** Gives the quota that the server really stored. */
  save: (quotaMB: number | null) => Promise<number | null>;
}

/** Changes the quota of a mailbox or an FTP account. */
export const askNewQuota = (change: Change) =>
  present((close) => <QuotaSheet {...change} onClose={close} />);

function QuotaSheet({
  name,
  usedMB,
  quotaMB,
  capMB,
  save,
  onClose,
}: Change & { onClose: () => void }) {
  const rule = quotaMegabytes(capMB);
  const form = useAppForm({
    schema: z.object({ quota: rule }),
    initial: { quota: quotaMB === null ? null : String(Math.round(quotaMB)) },
    save: ({ quota }) => save(quota),
    onSaved(stored, { quota }) {
      const values = { quota: formatQuota(stored), wanted: formatQuota(quota) };
      if (stored === quota) toast.done(t('common.quota.changed', values));
      else toast.note(t('common.quota.storedOther', values));
      onClose();
    },
  });
  const chosen = rule.safeParse(useWatch({ control: form.control, name: 'quota' })).data;

  return (
    <FormSheet
      title={t('common.quota.change')}
      subtitle={name}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <QuotaField control={form.control} name="quota" capMB={capMB} />
      {chosen != null && chosen < usedMB && (
        <Banner
          tone="warning"
          message={t('common.quota.belowUse', { used: formatMegabytes(usedMB) })}
        />
      )}
    </FormSheet>
  );
}
