import type { Socket } from '@/platform/network.types';

export type PhoneOs = 'android' | 'ios';

const MAX_CHUNK_BYTES = { android: 16 * 1024, ios: 64 * 1024 };

/**
 * One connected socket as the patched native code keeps it: TcpSocketClient.java with
 * OnDemandSocket.java, or TcpSocketClient.m over GCDAsyncSocket.
 */
export function nativeClient(socket: Socket, { os, emit, random, forget }) {
  let unread: Uint8Array = new Uint8Array();
  let writes = Promise.resolve();
  let [closed, reading] = [false, false];
  let lookAhead: Promise<Uint8Array | null> | undefined;

  function close() {
    if (closed) return;
    closed = true;
    socket.destroy();
    forget();
    emit('close', { hadError: false });
  }

  function fail() {
    if (closed) return;
    emit('error', { error: 'Connection reset by peer' });
    // Android leaves the closing to the library's JavaScript.
    if (os === 'ios') close();
  }

  /** Once secure, GCDAsyncSocket notices the peer's close with no read pending. */
  function watchForClose() {
    lookAhead = socket.read();
    lookAhead.then((chunk) => chunk ?? close(), fail);
  }

  async function readOnce() {
    const chunk = unread.length > 0 ? unread : await (lookAhead ?? socket.read());
    reading = false;
    if (closed) return;
    if (!chunk) return os === 'ios' ? close() : emit('end', {});
    const most = Math.min(chunk.length, MAX_CHUNK_BYTES[os]);
    const size = random() < 0.3 ? Math.ceil(random() * most) : most;
    unread = chunk.subarray(size);
    emit('data', { data: Buffer.from(chunk.subarray(0, size)).toString('base64') });
    if (lookAhead && unread.length === 0) watchForClose();
  }

  async function finish() {
    await socket.end();
    if (os === 'ios' || reading) return;
    const linger = setTimeout(close, 5000).unref();
    while (await socket.read());
    clearTimeout(linger);
  }

  return {
    destroy: close,
    read() {
      if (reading) throw new Error('A second read was started beside the first');
      reading = true;
      readOnce().catch(fail);
    },
    write(base64: string, msgId: number) {
      if (os === 'ios' && base64 === '') return;
      writes = writes
        .then(() => socket.write(Buffer.from(base64, 'base64')))
        .then(
          () => closed || emit('written', { msgId }),
          () => {
            if (os === 'android' && !closed) emit('written', { msgId, err: 'Broken pipe' });
            fail();
          },
        );
    },
    async upgrade(name: string) {
      // The pending read would swallow the handshake.
      if (reading) return new Promise(() => {});
      try {
        if (unread.length > 0) throw new Error('Unable to parse TLS packet header');
        const { der, systemTrusted } = await socket.upgrade(name);
        if (os === 'ios') watchForClose();
        return { der: Buffer.from(der).toString('base64'), systemTrusted };
      } catch (error) {
        if (os === 'ios') fail();
        throw new Error(error.message);
      }
    },
    end: () => void writes.then(finish).then(close, close),
  };
}
