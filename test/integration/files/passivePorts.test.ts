import { sourceOf } from '@/services/files/upload';
import { nodeNetwork } from '@dev/nodeNetwork';
import { contentOf, expectFailure, onDisk, textOf } from '@test/support/files';
import { onEachFtpServer, withFtpHost } from '@test/support/ftpHost';
import { tapSockets } from '@test/support/tappedSockets';

onEachFtpServer((kind) => {
  const host = withFtpHost(kind);

  /** After one successful transfer, the server refuses the next `refusalCount` EPSV commands. */
  async function connectWithRefusedPorts(refusalCount: number) {
    host.add({ 'page.txt': 'content' });
    let remainingRefusals = 0;
    const sockets = tapSockets(nodeNetwork({ ca: host.ca }).sockets, ({ direction, text }) => {
      if (direction !== 'out' || !text.includes('EPSV') || remainingRefusals === 0) return text;
      remainingRefusals -= 1;
      return text.replace('EPSV', 'XPSV');
    });
    const store = host.connect({ sockets });
    await store.client.check();
    // A new session has no data listener left over from the first transfer.
    store.client.dropIdle();
    remainingRefusals = refusalCount;
    return store;
  }

  test('a download succeeds after two refused passive ports', async () => {
    const store = await connectWithRefusedPorts(2);
    expect(await textOf(store, '/page.txt')).toBe('content');
  });

  test('a retried download keeps its offset', async () => {
    const store = await connectWithRefusedPorts(1);
    expect((await contentOf(store, '/page.txt', 3)).toString()).toBe('tent');
  });

  test('an upload succeeds after two refused passive ports', async () => {
    const store = await connectWithRefusedPorts(2);
    await store.put('/new.txt', sourceOf(Buffer.from('uploaded')));
    expect(onDisk(host.folder)['new.txt']).toBe('uploaded');
  });

  test('a transfer fails after three refused passive ports', async () => {
    const store = await connectWithRefusedPorts(3);
    await expectFailure(textOf(store, '/page.txt'), 'passiveDataFailed');
  });
});
