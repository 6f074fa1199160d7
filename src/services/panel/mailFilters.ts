import { z } from 'zod';

import { readMailTarget, type MailFilter, type MailTarget } from '@/domain/mailTarget';

import { uapi } from './call';
import type { PanelClient } from './client';
import { addressParams } from './mailboxes';
import { text } from './values';

const ruleRow = z.object({ part: text, match: text, val: text, opt: text }).transform((rule) => ({
  part: rule.part.replace(/\$(header_|h_|message_)?|:|foranyaddress /g, ''),
  comparison: rule.match,
  value: rule.val,
  joiner: rule.opt,
}));
const actionRow = z.object({ action: text, dest: text });
const filterRows = z.array(
  z.object({
    filtername: text,
    enabled: text,
    rules: z.array(ruleRow).default([]),
    actions: z.array(actionRow).default([]),
  }),
);

function targetsOf({ action, dest }: z.infer<typeof actionRow>, email: string): MailTarget[] {
  if (action === 'finish') return [];
  if (action === 'fail') return [{ kind: action, text: dest }];
  const target = readMailTarget(dest);
  if (action === 'pipe') return [{ ...target, kind: action }];
  if (action !== 'save' || target.kind === 'blackhole') return [target];
  const { email: user, domain } = addressParams(email);
  const [, name] = target.text.split(`/mail/${domain}/${user}/.`);
  return [name ? { kind: 'folder', text: name } : { ...target, kind: 'file' }];
}

export async function listMailFilters(panel: PanelClient, email: string): Promise<MailFilter[]> {
  const rows = await panel.read(uapi('Email::list_filters', { account: email }), filterRows);
  return rows.map(({ filtername, enabled, rules, actions }) => ({
    name: filtername,
    enabled: enabled !== '0',
    conditions: rules,
    targets: actions.flatMap((action) => targetsOf(action, email)),
  }));
}

export const deleteMailFilter = (panel: PanelClient, email: string, name: string) =>
  panel.write(uapi('Email::delete_filter', { account: email, filtername: name }));
