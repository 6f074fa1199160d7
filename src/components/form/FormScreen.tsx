import type { ReactNode } from 'react';

import type { HeaderProps } from '../screen/Header';
import { Screen } from '../screen/Screen';
import { FormBody, type SubmitProps } from './FormBody';
import { useLeaveGuard } from './useLeaveGuard';

interface Props extends SubmitProps, Pick<HeaderProps, 'title' | 'note' | 'actions'> {
  children: ReactNode;
}

/** A form as a screen of its own. It asks before typed text is left behind. */
export function FormScreen({ title, note, actions, ...body }: Props) {
  useLeaveGuard(body.form.hasChanges, body.form.justSaved);
  return (
    <Screen {...{ title, note, actions }}>
      <FormBody {...body} />
    </Screen>
  );
}
