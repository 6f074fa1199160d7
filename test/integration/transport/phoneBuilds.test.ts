import net from 'node:net';

import { serve } from '@test/support/httpsHost';
import { reactNative } from '@test/support/phone';

function start(platform) {
  jest.resetModules();
  jest.doMock('react-native', () => platform);
  jest.doMock('expo/fetch', () => ({ fetch: jest.fn() }));
  return jest.requireActual('@/platform/network').network;
}

describe.each(['android', 'ios'])('the network of the %s app', (os) => {
  test('has sockets in a full build', async () => {
    const { endpoint } = await serve(net.createServer((peer) => peer.end('!')));
    const socket = await start(reactNative(os)).sockets.connect(endpoint, 20_000);
    expect(String(await socket.read())).toBe('!');
    socket.destroy();
  });

  test.each([
    ['Expo Go', (modules) => delete modules.TcpSockets],
    ['a build without the patch', (modules) => delete modules.TcpSockets.upgrade],
  ])('starts in %s, and opens no socket', async (_build, remove) => {
    const server = await serve(net.createServer());
    const platform = reactNative(os);
    remove(platform.NativeModules);
    const { connect, listen } = start(platform).sockets;
    await expect(connect(server.endpoint, 20_000)).rejects.toMatchObject({
      kind: 'needsFullBuild',
    });
    await expect(listen('127.0.0.1')).rejects.toMatchObject({ kind: 'needsFullBuild' });
    expect(server.sockets).toEqual([]);
  });
});
