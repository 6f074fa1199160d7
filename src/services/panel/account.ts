import { z } from 'zod';

import type { AccountInfo } from '@/domain/account';

import { readTogether } from './batch';
import { uapi } from './call';
import { loginProof, type PanelClient, unlessRefused } from './client';
import { flag, limit, number, text } from './values';

const STATS = 'hostname|diskusage|bandwidthusage|dedicatedip|sharedip|hostingpackage|phpversion';
const MB_PER_UNIT: Record<string, number> = { KB: 1 / 1024, MB: 1, GB: 1024, TB: 1024 ** 2 };

const userReply = z.object({ domain: text, home: text, ip: text, plan: text, contact_email: text });

const quotaReply = z.object({
  megabytes_used: number,
  megabyte_limit: limit,
  inodes_used: number.nullish(),
  inode_limit: limit,
});

const statRow = z.object({
  name: text,
  value: text,
  units: text,
  _count: number.nullable().catch(null),
  _max: limit.catch(null),
});

const phpRow = z.object({ vhost: text, version: text, main_domain: flag });

function meterOf(row: z.infer<typeof statRow> | undefined) {
  const scale = MB_PER_UNIT[row?.units || 'MB'];
  if (!row || !scale || row._count === null) return { used: null, limit: null };
  return { used: row._count * scale, limit: row._max && row._max * scale };
}

/** "ea-php83" is PHP 8.3. */
const phpVersionOf = (packageName: string) => packageName.replace(/^.*php(\d)(\d+)$/, '$1.$2');

export async function readAccountInfo(panel: PanelClient): Promise<AccountInfo> {
  // Hosts often switch PHP selection off, so it goes last, where it cannot cut the batch short.
  const [user, quota, stats, sites] = await readTogether(
    panel,
    [uapi('Variables::get_user_information'), userReply],
    [uapi('Quota::get_quota_info'), quotaReply],
    [uapi('StatsBar::get_stats', { display: STATS }), z.array(statRow)],
    [uapi('LangPHP::php_get_vhost_versions'), z.array(phpRow)],
  );
  const stat = (name: string) => stats?.find((row) => row.name === name);
  const fact = (name: string) => stat(name)?.value ?? '';
  const disk = quota
    ? { used: quota.megabytes_used, limit: quota.megabyte_limit }
    : meterOf(stat('diskusage'));
  const bandwidth = meterOf(stat('bandwidthusage'));
  const mainSite = sites?.find((site) => site.main_domain || site.vhost === user?.domain);

  return {
    diskUsedMB: disk.used,
    diskLimitMB: disk.limit,
    bandwidthUsedMB: bandwidth.used,
    bandwidthLimitMB: bandwidth.limit,
    filesUsed: quota?.inodes_used ?? null,
    filesLimit: quota?.inode_limit ?? null,
    ip: user?.ip || fact('dedicatedip') || fact('sharedip'),
    serverName: fact('hostname'),
    phpVersion: phpVersionOf(mainSite?.version || fact('phpversion')),
    plan: user?.plan || fact('hostingpackage'),
    contactEmail: user?.contact_email ?? '',
    mainDomain: user?.domain || (mainSite?.vhost ?? ''),
    home: user?.home ?? '',
    fetchedAt: new Date(),
  };
}

/** A server that refuses the call itself has still accepted the login. */
export async function verifyLogin(panel: PanelClient): Promise<void> {
  await unlessRefused(panel.read(loginProof, z.unknown()));
}

/** The home folder's absolute path on the server. */
export async function readHome(panel: PanelClient): Promise<string> {
  const call = uapi('Variables::get_user_information', { name: 'home' });
  const { home } = await panel.read(call, z.object({ home: z.string().regex(/^\/./) }));
  return home.replace(/\/$/, '');
}

/** Only an explicit false means that the host switched a feature off. */
export async function readFeatures(panel: PanelClient): Promise<Record<string, boolean>> {
  const reading = panel.read(uapi('Features::list_features'), z.record(z.string(), flag));
  return (await unlessRefused(reading)) ?? {};
}
