import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { blockAddressForm, covers, isVeryWide, spanOf } from '@/domain/ipDeny';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { blockAddress } from '@/services/panel/ipDeny';
import { changeServer, patchServerData } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { blockedQuery } from './queries';
import { describeCount, describeEnds } from './spanWords';

export function BlockAddressScreen({ navigation, route }: ScreenProps<'BlockAddress'>) {
  const form = useAppForm({
    schema: blockAddressForm,
    initial: { entry: route.params?.entry ?? '' },
    save: ({ entry }) => changeServer(({ panel }) => blockAddress(panel, entry), [blockedQuery]),
    onSaved(stored, { entry: name }) {
      patchServerData(blockedQuery, (rows) => [
        ...rows,
        ...stored.filter(({ entry }) => !rows.some((row) => row.entry === entry)),
      ]);
      const count = stored.length;
      toast.done(t(count > 1 ? 'security.blockedAsRows' : 'security.blocked', { name, count }));
      navigation.goBack();
    },
  });
  const typed = useWatch({ control: form.control, name: 'entry' });

  return (
    <FormScreen title={t('security.new')} form={form} submitLabel={t('security.block')}>
      <TextField
        control={form.control}
        name="entry"
        label={t('security.entry')}
        hint={t('security.hint')}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        autoFocus={!route.params}
      />
      <Coverage typed={typed} />
      <Banner message={t('security.scope')} />
    </FormScreen>
  );
}

/** What the typed entry would block, as soon as it can be read. */
function Coverage({ typed }: { typed: string }) {
  const rows = useServerQuery(blockedQuery).data;
  const blocked = useMemo(() => rows?.flatMap(({ entry }) => spanOf(entry) ?? []), [rows]);
  const span = spanOf(typed);
  if (!span) return null;
  const covering = blocked?.find((other) => covers(other, span));
  return (
    <>
      <Row
        icon="ban-outline"
        tone="danger"
        title={describeCount(span)}
        detail={describeEnds(span)}
        lines={0}
      />
      {isVeryWide(span) && (
        <Banner
          tone="warning"
          title={t('security.wide.title')}
          message={t('security.wide.message')}
        />
      )}
      {covering && (
        <Banner tone="success" message={t('security.alreadyCovered', { name: covering.entry })} />
      )}
    </>
  );
}
