import { useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { t } from '@/i18n';
import { ask } from '@/stores/overlays';

import { Calendar } from './Calendar';

/** In the phone's time zone. Undefined when it is closed without a choice. */
export const pickDateTime = (title: string, initial: Date) =>
  ask<Date>((answer) => <DateTimeSheet {...{ title, initial, answer }} />);

function DateTimeSheet(props: { title: string; initial: Date; answer: (date?: Date) => void }) {
  const { title, initial, answer } = props;
  const [value, setValue] = useState(initial);
  return (
    <Sheet
      title={title}
      subtitle={t('email.responders.zone')}
      onClose={() => answer()}
      footer={<Button label={t('common.done')} onPress={() => answer(value)} />}
    >
      <Calendar label={title} value={value} onChange={setValue} />
    </Sheet>
  );
}
