import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const HOST = '127.0.0.1';

/** Starts a loopback TCP proxy in front of `targetPort`, whose connections can be cut or paused. */
export async function startProxy(targetPort) {
  const sockets = new Set();
  let mode = 'open';

  function applyMode(socket) {
    if (mode === 'cut') socket.destroy();
    else if (mode === 'paused') socket.pause();
    else socket.resume();
  }

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (data) => destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    applyMode(source);
  }

  function setMode(nextMode) {
    mode = nextMode;
    sockets.forEach(applyMode);
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const targetSocket = connect({ host: HOST, port: targetPort, noDelay: true });
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    port: server.address().port,
    setMode,
    close() {
      server.close();
      setMode('cut');
    },
  };
}
