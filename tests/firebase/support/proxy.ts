import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const HOST = '127.0.0.1';

function formatErrorResponse(status) {
  const body = JSON.stringify({ error: { code: status, message: 'The service is unavailable.' } });
  return `HTTP/1.1 ${status} Error\r\nContent-Length: ${body.length}\r\n\r\n${body}`;
}

/** Starts a loopback TCP proxy in front of `targetPort`, whose connections can be cut or paused. */
export async function startProxy(targetPort) {
  const sockets = new Set();
  let mode = 'open';
  let errorStatus = null;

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
    if (errorStatus)
      return clientSocket.once('data', () => clientSocket.end(formatErrorResponse(errorStatus)));
    const targetSocket = connect({ host: HOST, port: targetPort, noDelay: true });
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    port: server.address().port,
    setMode,
    /** Answers each later connection itself. */
    respondWithError(status) {
      errorStatus = status;
    },
    close() {
      server.close();
      setMode('cut');
    },
  };
}
