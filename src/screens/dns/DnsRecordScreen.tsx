import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/form/choiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { optionsOf } from '@/components/overlay/pickOption';
import { AwaitData } from '@/components/screen/AwaitData';
import type { ScreenProps } from '@/components/screen/routes';
import { RECORD_TYPES, type DnsRecord, type RecordType, type Zone } from '@/domain/dns';
import { asTyped, blankRecord, recordForm, recordName, splitMailServer } from '@/domain/dnsForm';
import { readableName } from '@/domain/domain';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { toast } from '@/stores/toasts';

import { zoneQuery } from './queries';
import { saveOrAsk } from './saveOrAsk';
import { useRoutingOffer } from './useRoutingOffer';

const VALUE_INPUTS = {
  // The decimal keypad has a comma instead of the dot in many regions.
  A: { placeholder: '192.0.2.1', keyboardType: 'numbers-and-punctuation', enterKeyHint: 'next' },
  MX: { placeholder: 'mail.example.com', inputMode: 'url', enterKeyHint: 'next' },
  CNAME: { placeholder: 'example.org', inputMode: 'url', enterKeyHint: 'next' },
  TXT: { multiline: true },
} as const;

export function DnsRecordScreen({ route }: ScreenProps<'DnsRecord'>) {
  const { zone: zoneName, record, type = 'A' } = route.params;
  const title = t(record ? 'dns.edit' : 'dns.new');
  return (
    <AwaitData title={title} query={useServerQuery(zoneQuery(zoneName))}>
      {(zone) => <RecordForm {...{ title, zone }} original={record} firstType={type} />}
    </AwaitData>
  );
}

interface Props {
  title: string;
  zone: Zone;
  original?: DnsRecord;
  firstType: RecordType;
}

function RecordForm({ title, zone, original, firstType }: Props) {
  const navigation = useNavigation();
  const offerRouting = useRoutingOffer();
  const [seen] = useState(zone);
  const form = useAppForm({
    schema: recordForm(zone.name, original),
    initial: original ? asTyped(original, zone.name) : blankRecord(firstType),
    save: (content) => saveOrAsk({ zone, seen, content, original }),
    fieldFor: { cnameClash: 'name', alreadyExists: 'value' },
    onSaved(after, content) {
      const record = t('dns.record', { type: content.type, name: readableName(content.name) });
      toast.done(original ? t('common.saved') : t('common.created', { name: record }));
      navigation.goBack();
      offerRouting(zone, after, [original, content]);
    },
  });
  const { control, setValue } = form;
  const [type, typedName] = useWatch({ control, name: ['type', 'name'] });
  const name = typedName !== '' && recordName(zone.name).safeParse(typedName).data;

  function takePriorityFrom(typed: string) {
    const server = type === 'MX' && splitMailServer(typed);
    if (!server) return;
    setValue('priority', server.priority, { shouldDirty: true, shouldValidate: true });
    setValue('value', server.value, { shouldValidate: true });
  }

  return (
    <FormScreen
      title={title}
      note={{ text: readableName(zone.name) }}
      form={form}
      submitLabel={t(original ? 'common.save' : 'dns.add')}
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('dns.type')}
        options={optionsOf(RECORD_TYPES)}
        onChoose={() => form.getValues('value') !== '' && form.trigger(['name', 'value'])}
      />
      <TextField
        control={control}
        name="name"
        label={t('dns.name')}
        hint={name ? readableName(name) : t('dns.errors.name')}
        placeholder="@"
        inputMode="email"
        enterKeyHint="next"
      />
      <TextField
        {...VALUE_INPUTS[type]}
        key={type}
        mono
        control={control}
        name="value"
        label={t('dns.value')}
        hint={t(`dns.valueHints.${type}`)}
        onChangeText={takePriorityFrom}
      />
      {type === 'MX' && (
        <TextField
          control={control}
          name="priority"
          label={t('dns.priority')}
          hint={t('dns.priorityHint')}
          inputMode="numeric"
          enterKeyHint="next"
        />
      )}
      <TextField
        control={control}
        name="ttl"
        label={t('dns.ttl')}
        hint={t('dns.ttlHint')}
        suffix={t('dns.seconds')}
        inputMode="numeric"
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
