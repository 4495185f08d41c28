import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { atEnd, scratchFolder } from './database';

export function selfSignedCertificate(t) {
  const folder = scratchFolder(t);
  const [certFile, keyFile] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', certFile, '-keyout', keyFile], { stdio: 'ignore' });
  return { certFile, keyFile, cert: readFileSync(certFile), key: readFileSync(keyFile) };
}

export async function startSmtp(t, options = { disabledCommands: ['STARTTLS'] }) {
  const received = [];
  const server = new SMTPServer({
    ...options,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope, secure }, done) {
      received.push({
        to: envelope.rcptTo.map(({ address }) => address).join(),
        secure,
        raw: await text(stream),
      });
      done();
    },
  }).on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  atEnd(t, () => new Promise((resolve) => server.close(resolve)));
  const mailTo = (address) => received.filter(({ to }) => to === address);
  return {
    port: server.server.address().port,
    mailTo,
    codes: (address) => mailTo(address).map(({ raw }) => /code is (\d+)/.exec(raw)[1]),
  };
}

/** A way to another server that can be cut, as if that server were down. */
export async function startRelay(t, port, host = '127.0.0.1') {
  const sockets = new Set();
  let isCut = false;
  const server = createServer((inward) => {
    if (isCut) return inward.destroy();
    const outward = connect(port, host);
    for (const [from, to] of [
      [inward, outward],
      [outward, inward],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  atEnd(t, () => [cut(), server.close()]);
  return { port: server.address().port, cut, mend: () => void (isCut = false) };
}
