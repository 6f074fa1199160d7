import { useNavigation } from '@react-navigation/native';
import { addWeeks } from 'date-fns/addWeeks';
import { max } from 'date-fns/max';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import { FactList } from '@/components/FactList';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { changedResponderForm, newResponderForm, type AutoResponder } from '@/domain/autoResponder';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { toast } from '@/stores/toasts';

import { AddressFields } from '../AddressFields';
import { saveResponder } from './changes';
import { DateTimeField } from './DateTimeField';

const BLANK = { from: '', subject: '', body: '', start: null, stop: null, intervalHours: 24 };
const PROSE = { autoCapitalize: 'sentences', autoCorrect: true, spellCheck: true } as const;

interface Props {
  title: string;
  /** For a new one, whose address is still to be chosen. */
  domains?: string[];
  existing?: AutoResponder;
}

export function ResponderForm({ title, domains = [], existing }: Props) {
  const navigation = useNavigation();
  const { from, subject, body, start, stop, intervalHours } = existing ?? BLANK;
  const form = useAppForm({
    schema: existing ? changedResponderForm(existing.email) : newResponderForm(domains),
    initial: {
      name: '',
      domain: domains[0] ?? '',
      ...{ from, subject, start, stop },
      // The server adds this line break to every message.
      body: body.replace(/\n$/, ''),
      intervalHours: String(intervalHours),
    },
    save: (responder) => saveResponder(responder, existing ? 'change' : 'create'),
    fieldFor: { alreadyExists: 'name' },
    onSaved(_, { email }) {
      toast.done(t('email.responders.saved', { email }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const label = t('email.address.label');

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t(existing ? 'common.save' : 'email.responders.create')}
    >
      {existing ? (
        <FactList copyable={false} facts={[{ label, value: existing.email }]} />
      ) : (
        <AddressFields {...{ control, label, domains }} name="name" domainName="domain" />
      )}
      <TextField
        control={control}
        name="from"
        label={t('email.responders.from')}
        placeholder={t('email.responders.fromPlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
      />
      <TextField
        {...PROSE}
        control={control}
        name="subject"
        label={t('email.responders.subject')}
        enterKeyHint="next"
      />
      <TextField
        {...PROSE}
        multiline
        control={control}
        name="body"
        label={t('email.responders.body')}
      />
      <DateTimeField
        control={control}
        name="start"
        label={t('email.responders.start')}
        whenUnset={t('email.responders.atOnce')}
        suggest={startOfTomorrow}
      />
      <DateTimeField
        control={control}
        name="stop"
        label={t('email.responders.stop')}
        whenUnset={t('email.responders.never')}
        suggest={() => addWeeks(max([form.getValues('start') ?? 0, startOfTomorrow()]), 1)}
      />
      <TextField
        control={control}
        name="intervalHours"
        label={t('email.responders.interval')}
        hint={t('email.responders.intervalHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormScreen>
  );
}
