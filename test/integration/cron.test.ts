import { isEditable } from '@/domain/cron';
import { addCronJob, deleteCronJob, editCronJob, readCrontab } from '@/services/panel/cron';
import { crontab } from '@dev/sandbox/calls/cron';
import { replay, testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const lines = () => crontab(sandbox.accounts.bakery);
const ones = { minute: '1', hour: '1', day: '1', month: '1', weekday: '1' };

async function open() {
  const { panel } = connect();
  const jobs = (await readCrontab(panel)).jobs.map(({ id, ...line }) => line);
  return { panel, jobs, before: [...lines()] };
}

test('lists every line in one request, those that the form cannot express too', async () => {
  const { jobs, variables } = await readCrontab(connect().panel);
  expect(sandbox.requests).toHaveLength(1);
  expect(jobs.map(isEditable)).toEqual([true, true, true, false]);
  expect(jobs[3]).toMatchObject({
    id: expect.stringMatching(/^\d+$/),
    minute: '@reboot',
    command: '/home/bakery/bin/start-queue.sh --quiet',
  });
  expect(variables.map(({ name }) => name)).toEqual(['MAILTO', 'SHELL']);
});

test('a command comes back byte for byte', async () => {
  const command = `echo  "a+b &amp; <c>" 'ñ' \\% $HOME >/dev/null 2>&1`;
  const { jobs } = await addCronJob(connect('fresh').panel, { ...ones, command });
  expect(jobs).toMatchObject([{ command }]);
});

test.each([true, false])(
  'an edit and a delete hit their job after the table shifted (fetchcron: %s)',
  async (hasFetch) => {
    if (!hasFetch) sandbox.removeCall('Cron::fetchcron');
    const { panel, jobs, before } = await open();
    lines().unshift('5 5 * * * first');
    await editCronJob(panel, jobs[2], { ...jobs[2], command: 'edited' });
    lines().unshift('6 6 * * * second');
    await deleteCronJob(panel, jobs[1]);
    expect(lines()).toEqual([
      '6 6 * * * second',
      '5 5 * * * first',
      ...before.slice(0, 3),
      '0 7 * * MON edited',
      before[5],
    ]);
  },
);

test('a job that was changed elsewhere is left alone', async () => {
  const { panel, jobs } = await open();
  lines()[2] += ' # changed';
  const changed = { kind: 'changedMeanwhile' };
  await expect(deleteCronJob(panel, jobs[0])).rejects.toMatchObject(changed);
  await expect(editCronJob(panel, jobs[0], jobs[1])).rejects.toMatchObject(changed);
  expect([...sent('Cron::remove_line'), ...sent('Cron::edit_line')]).toEqual([]);
});

test('deleting one of two identical jobs keeps the other', async () => {
  const { panel, jobs, before } = await open();
  lines().push(before[5]);
  await deleteCronJob(panel, jobs[3]);
  expect(lines()).toEqual(before);
});

test('saving an unchanged job writes nothing', async () => {
  const { panel, jobs } = await open();
  await editCronJob(panel, jobs[0], { ...jobs[0] });
  expect(sent('Cron::edit_line')).toEqual([]);
});

test('a table without keys is read again by the older call', async () => {
  const reply = (row) => ({ cpanelresult: { data: [{ ...ones, command: 'true', ...row }] } });
  const panel = replay({ 'Cron::fetchcron': reply({}), 'Cron::listcron': reply({ linekey: 7 }) });
  expect((await readCrontab(panel)).jobs).toMatchObject([{ id: '7' }]);
});

testWithEvidence('reads a real server’s table and answers', async () => {
  const server = (add: string) =>
    replay({
      'Cron::listcron': 'Cron.listcron',
      'Cron::add_line': add,
      'Cron::edit_line': 'Cron.edit_line.duplicate',
      'Cron::remove_line': 'Cron.remove_line',
    });
  const [panel, baz] = [server('Cron.add_line'), { ...ones, command: 'baz' }];
  const duplicate = { kind: 'refused', message: 'This cron job already exists.' };

  const { jobs } = await addCronJob(panel, baz);
  expect(jobs.map(({ command }) => command)).toEqual(['hi', 'foo', 'taco', 'whatev', 'baz']);
  await expect(addCronJob(server('Cron.add_line.duplicate'), baz)).rejects.toMatchObject(duplicate);
  await expect(editCronJob(panel, jobs[0], baz)).rejects.toMatchObject(duplicate);
  // The recorded table still holds the job, as on a server that ignores the key.
  await expect(deleteCronJob(panel, baz)).rejects.toMatchObject({ kind: 'notApplied' });
});
