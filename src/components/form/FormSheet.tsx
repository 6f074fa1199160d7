import type { ReactNode } from 'react';

import { Sheet } from '../overlay/Sheet';
import { SubmitBar, type SubmitProps } from './FormBody';
import { confirmDiscard } from './useLeaveGuard';

interface Props extends SubmitProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A form of a field or two, in a sheet. It asks before typed text is left behind. */
export function FormSheet({ title, subtitle, onClose, children, ...submit }: Props) {
  async function close() {
    if (!submit.form.hasChanges || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet {...{ title, subtitle }} onClose={close} footer={<SubmitBar {...submit} />}>
      {children}
    </Sheet>
  );
}
