import { z } from 'zod';

import { changesAddress, type ContactChange, type ContactInfo } from '@/domain/contact';
import { failedWith } from '@/domain/failure';

import { readTogether } from './batch';
import { api2, uapi, uapiJson, type Params } from './call';
import { type PanelClient, unlessRefused } from './client';
import { cleanServerText } from './serverText';
import { flag, text } from './values';

const addressReply = z.object({ contact_email: text, contact_email_2: text });
const settingRows = z.array(
  z.object({ name: text, descp: text, enabled: flag, type: text, value: text }),
);

type Addresses = Pick<ContactInfo, 'email' | 'secondEmail'>;

const listed = ({ email, secondEmail }: Addresses) => [email, secondEmail].filter(Boolean);

async function readAddresses(panel: PanelClient): Promise<Addresses> {
  const name = Object.keys(addressReply.shape);
  const user = await panel.read(uapi('Variables::get_user_information', { name }), addressReply);
  return { email: user.contact_email, secondEmail: user.contact_email_2 };
}

/** Null on a server that is too old for this call. */
const readToggles = (panel: PanelClient) =>
  unlessRefused(panel.read(uapi('ContactInformation::get_notification_preferences'), settingRows));

const readOlderSettings = (panel: PanelClient) =>
  panel.read(api2('CustInfo::displaycontactinfo'), settingRows);

/** Sends every setting, since this call clears what is left out. */
async function saveOlderSettings(panel: PanelClient, change: Params) {
  const current = (await readOlderSettings(panel)).map(({ name, type, enabled, value }) => [
    name,
    type === 'boolean' ? enabled : value,
  ]);
  await panel.write(
    api2('CustInfo::savecontactinfo', { ...Object.fromEntries(current), ...change }),
  );
}

export async function readContact(panel: PanelClient): Promise<ContactInfo> {
  const [addresses, toggles] = await Promise.all([readAddresses(panel), readToggles(panel)]);
  const older = toggles ? null : await unlessRefused(readOlderSettings(panel));
  const rows = toggles ?? older?.filter(({ type }) => type === 'boolean') ?? [];
  return {
    ...addresses,
    notifications: rows.map(({ name, descp, enabled }) => ({
      name,
      description: cleanServerText([descp])[0] ?? name,
      enabled,
    })),
  };
}

async function saveAddresses(panel: PanelClient, change: ContactChange, password: string) {
  const stored = await readAddresses(panel);
  const { email = stored.email, secondEmail = stored.secondEmail } = change;
  const [before, address] = [listed(stored), listed({ email, secondEmail })];
  if (before.join() === address.join()) return;
  const proof = { old_address: before.length > 0 ? before : '', password };
  try {
    await panel.write(
      address.length > 0
        ? uapi('ContactInformation::set_email_addresses', { address, ...proof })
        : uapi('ContactInformation::unset_email_addresses', proof),
    );
  } catch (error) {
    // The manual does not say how to name "no address yet", so a first one may need the older call.
    if (before.length > 0 || !failedWith(error, 'refused')) throw error;
    await unlessRefused(saveOlderSettings(panel, { email, second_email: secondEmail }));
    if (listed(await readAddresses(panel)).join() !== address.join()) throw error;
  }
}

async function saveToggles(panel: PanelClient, change: ContactChange['notifications']) {
  const rows = await readToggles(panel);
  if (!rows) return saveOlderSettings(panel, change);
  const current = Object.fromEntries(rows.map(({ name, enabled }) => [name, enabled]));
  const preferences = { ...current, ...change };
  await panel.write(uapiJson('ContactInformation::set_notification_preferences', { preferences }));
}

/** The password goes out only with a new address. Safe to repeat after a failure halfway. */
export async function saveContact(panel: PanelClient, change: ContactChange, password: string) {
  if (changesAddress(change)) await saveAddresses(panel, change, password);
  if (Object.keys(change.notifications).length > 0) await saveToggles(panel, change.notifications);
}

/** All that a server says about who runs it. No call gives an address. */
export async function readProvider(panel: PanelClient) {
  const [user, form] = await readTogether(
    panel,
    [uapi('Variables::get_user_information', { name: 'owner' }), z.object({ owner: text })],
    [uapi('Contactus::is_enabled'), z.object({ enabled: flag })],
  );
  return {
    reseller: user && user.owner !== 'root' ? user.owner : '',
    hasSupportForm: form?.enabled ?? false,
  };
}
