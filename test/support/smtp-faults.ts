import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { startTestBackend } from './backend.ts';

const LATENCY_MS = 20;

/**
 * Starts an SMTP server that takes `LATENCY_MS` a message. `faults` maps an address to the results of its
 * next attempts: an SMTP reply code, or "disconnect" to drop the connection after receiving the body.
 */
export async function startFaultySmtpServer(port = 0) {
  const faults = new Map();
  const deliveredAddresses = [];
  const socketsByPort = new Map();

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, callback) {
      session.fault = faults.get(address)?.shift();
      if (typeof session.fault !== 'number') return callback();
      callback(Object.assign(new Error(`Refused ${address}`), { responseCode: session.fault }));
    },
    onData(stream, session, callback) {
      stream.resume().on('end', () => {
        deliveredAddresses.push(...session.envelope.rcptTo.map(({ address }) => address));
        if (session.fault === 'disconnect') socketsByPort.get(session.remotePort).destroy();
        else setTimeout(callback, LATENCY_MS);
      });
    },
  });
  // A client that disconnects in mid-message is reported as a server error.
  server.on('error', () => {});
  const listener = server.listen(port, '127.0.0.1');
  listener.on('connection', (socket) => socketsByPort.set(socket.remotePort, socket));
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    faults,
    deliveredAddresses,
    countDeliveries: ({ email }) => deliveredAddresses.filter((address) => address === email).length,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

export async function startBackendWithSmtpFaults() {
  const smtp = await startFaultySmtpServer();
  const backend = await startTestBackend({ SMTP_URL: smtp.url, LOG_LEVEL: 'silent' });
  return { ...backend, smtp, close: () => backend.close().then(smtp.close) };
}
