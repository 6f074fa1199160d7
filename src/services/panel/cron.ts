import { z } from 'zod';

import { lineText, type CronJob, type CronLine, type Crontab } from '@/domain/cron';
import { Failure, failedWith } from '@/domain/failure';
import { t } from '@/i18n';

import { api2, type PanelCall } from './call';
import type { PanelClient } from './client';
import { number, text } from './values';

const cronRow = z.object({
  type: text,
  linekey: text,
  commandnumber: number.optional().catch(undefined),
  minute: text,
  hour: text,
  day: text,
  month: text,
  weekday: text,
  command: text,
  key: text,
  value: text,
});
type CronRow = z.infer<typeof cronRow>;

// The last row of `listcron` holds nothing but a count.
const isJob = (row: CronRow) => row.type !== 'variable' && row.minute + row.command !== '';

// Without keys, one job could be taken for another.
const cronRows = z.array(cronRow.refine((row) => !isJob(row) || row.linekey !== ''));

/** Only `fetchcron` gives the variables and the numbers that newer servers delete by. */
async function readRows(panel: PanelClient): Promise<CronRow[]> {
  try {
    return await panel.read(api2('Cron::fetchcron'), cronRows);
  } catch (error) {
    if (!failedWith(error, 'refused', 'replyNotUnderstood')) throw error;
    return panel.read(api2('Cron::listcron'), cronRows);
  }
}

function toJob({ linekey: id, minute, hour, day, month, weekday, command }: CronRow): CronJob {
  if (!minute.startsWith('@')) return { id, minute, hour, day, month, weekday, command };
  // A server that splits every line in six has spread this command over the other fields.
  const whole = [hour, day, month, weekday, command].filter(Boolean).join(' ');
  return { id, minute, hour: '', day: '', month: '', weekday: '', command: whole };
}

const toCrontab = (rows: CronRow[]): Crontab => ({
  jobs: rows.filter(isJob).map(toJob),
  variables: rows
    .filter((row) => row.type === 'variable')
    .map(({ key, value }) => ({ name: key, value })),
});

export const readCrontab = async (panel: PanelClient) => toCrontab(await readRows(panel));

const rowsHolding = (line: CronLine, rows: CronRow[]) =>
  rows.filter((row) => isJob(row) && lineText(toJob(row)) === lineText(line));

/** Positions shift when the table changes, so a job is found again by its content. */
async function findAgain(panel: PanelClient, job: CronLine) {
  const [row, ...twins] = rowsHolding(job, await readRows(panel));
  if (!row) throw new Failure('changedMeanwhile', { values: { name: t('cron.thisJob') } });
  const isGoneFrom = (rows: CronRow[]) => rowsHolding(job, rows).length <= twins.length;
  return { row, isGoneFrom };
}

/** Gives the table as it is after the change, once that shows it. */
async function writeAndConfirm(
  panel: PanelClient,
  call: PanelCall,
  shows: (rows: CronRow[]) => boolean,
): Promise<Crontab> {
  await panel.write(call);
  const rows = await readRows(panel).catch(() => null);
  if (!rows) throw new Failure('outcomeUnknown');
  if (!shows(rows)) throw new Failure('notApplied');
  return toCrontab(rows);
}

export const addCronJob = (panel: PanelClient, line: CronLine) =>
  writeAndConfirm(
    panel,
    api2('Cron::add_line', { ...line }),
    (rows) => rowsHolding(line, rows).length > 0,
  );

export async function editCronJob(panel: PanelClient, job: CronLine, next: CronLine) {
  // The server would refuse an unchanged job as a duplicate of itself.
  if (lineText(next) === lineText(job)) return readCrontab(panel);
  const { row, isGoneFrom } = await findAgain(panel, job);
  return writeAndConfirm(
    panel,
    api2('Cron::edit_line', { ...next, linekey: row.linekey }),
    (rows) => rowsHolding(next, rows).length > 0 && isGoneFrom(rows),
  );
}

export async function deleteCronJob(panel: PanelClient, job: CronLine) {
  const { row, isGoneFrom } = await findAgain(panel, job);
  // Older servers go by the key, and newer ones by the job's number among the commands.
  const params = { linekey: row.linekey, line: row.commandnumber };
  return writeAndConfirm(panel, api2('Cron::remove_line', params), isGoneFrom);
}
