import { listAutoResponders, saveAutoResponder } from '@/services/panel/autoResponders';
import { listDefaultAddresses, setDefaultAddress } from '@/services/panel/defaultAddresses';
import { createForwarder, deleteForwarder, listForwarders } from '@/services/panel/forwarders';
import { autoResponders } from '@dev/sandbox/calls/autoResponders';
import { domainForwarders } from '@dev/sandbox/calls/forwarders';
import { replay, testWithEvidence } from '@test/support/replay';
import { withSandbox } from '@test/support/sandbox';

const { sandbox, connect, sent } = withSandbox({ ftp: false });
const domains = ['example.com', 'shop.example.com', 'bakery.example', 'cakes.example'];

describe('forwarders', () => {
  const ofDomain = (source, destination) => ({ kind: 'domain', source, destination });

  test('of every domain come in two requests, and each can be deleted as listed', async () => {
    const { panel } = connect();
    const all = await listForwarders(panel, domains, {});
    expect(sandbox.requests.filter(({ batched }) => !batched)).toHaveLength(2);
    expect(all).toHaveLength(9);
    expect(all).toContainEqual(ofDomain('bakery.example', 'example.com'));

    for (const forwarder of all) await deleteForwarder(panel, forwarder);
    expect(await listForwarders(panel, domains, {})).toEqual([]);
  });

  test.each(['Email::list_forwarders', 'Email::list_domain_forwarders'])(
    'are never listed in part when %s fails',
    async (call) => {
      sandbox.refuse(call, 'The alias file is locked.');
      await expect(listForwarders(connect().panel, domains, {})).rejects.toThrow('is locked');
    },
  );

  test('of a kind that the host switched off are not asked for', async () => {
    sandbox.switchOff('emaildomainfwd');
    expect(await listForwarders(connect().panel, domains, { emaildomainfwd: false })).toHaveLength(
      8,
    );
  });

  test('a domain’s one target is not replaced', async () => {
    await expect(
      createForwarder(connect().panel, ofDomain('bakery.example', 'example.net')),
    ).rejects.toThrow('bakery.example → example.com already exists.');
    expect(domainForwarders(sandbox.accounts.bakery).get('bakery.example')).toBe('example.com');
  });

  test('a failure that the server words as a success is a failure', async () => {
    await expect(
      createForwarder(connect().panel, ofDomain('other.example', 'example.com')),
    ).rejects.toThrow('You do not own the domain “other.example”.');
  });

  testWithEvidence('of a real server', async () => {
    const panel = replay('Email.listforwards');
    const [first] = await listForwarders(panel, ['example.com'], { emaildomainfwd: false });
    expect(first).toEqual({
      kind: 'email',
      source: 'alias-test@example.com',
      destination: 'someone@example.net',
    });
  });
});

describe('default addresses', () => {
  test.each([
    { action: 'forward', target: 'a+b@example.net' },
    { action: 'forward', target: 'bakery' },
    { action: 'fail', target: 'Try "info", or call' },
    { action: 'blackhole', target: null },
  ])('%j comes back as set, on that domain alone', async (rule) => {
    const { panel } = connect();
    const others = (await listDefaultAddresses(panel)).slice(0, 3);
    const wanted = { domain: 'cakes.example', ...rule };
    await setDefaultAddress(panel, wanted);
    expect(await listDefaultAddresses(panel)).toEqual([...others, wanted]);
  });

  testWithEvidence('of a real server', async () => {
    const all = await listDefaultAddresses(replay('Email.list_default_address'));
    expect(all).toHaveLength(7);
    expect(all[0]).toEqual({ domain: 'example.com', action: 'fail', target: 'No Such User Here' });
  });
});

describe('auto-responders', () => {
  const away = {
    email: 'hello@cakes.example',
    from: 'María',
    subject: '100% away & back + soon',
    body: 'Línea 1\n\nLínea 3\n',
    start: new Date('2031-03-01T08:00:00Z'),
    stop: null,
    intervalHours: 0,
  };

  test('come back as saved, in two requests', async () => {
    const { panel } = connect();
    await saveAutoResponder(panel, away, 'create');
    expect(await listAutoResponders(panel, domains)).toContainEqual(away);
    expect(sent('Batch::strict')).toHaveLength(2);
  });

  test('a new one never replaces another', async () => {
    await expect(
      saveAutoResponder(connect().panel, { ...away, email: 'orders@example.com' }, 'create'),
    ).rejects.toThrow('The auto-responder for orders@example.com already exists.');
    expect(sent('Email::add_auto_responder')).toEqual([]);
  });

  test('saving them unchanged changes nothing, HTML and charset included', async () => {
    const { panel } = connect();
    const before = new Map(autoResponders(sandbox.accounts.bakery));
    for (const each of await listAutoResponders(panel, domains))
      await saveAutoResponder(panel, each, 'change');
    expect(sent('Email::add_auto_responder')).toHaveLength(3);
    expect(autoResponders(sandbox.accounts.bakery)).toEqual(before);
  });

  testWithEvidence('of a real server', async () => {
    const panel = replay({
      'Email::list_auto_responders': 'Email.list_auto_responders',
      'Email::get_auto_responder': 'Email.get_auto_responder',
    });
    expect(await listAutoResponders(panel, ['example.com'])).toEqual([
      {
        email: 'away@example.com',
        from: 'Test 2B2',
        subject: expect.stringContaining('àèì'),
        body: expect.stringContaining('|pipe|.\n\n'),
        start: null,
        stop: null,
        intervalHours: 8,
      },
    ]);
  });
});
