import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface Delivery extends Email {
  /** From the SMTP envelope. */
  recipients: string[];
}

export interface SmtpListener {
  url: string;
  stop(): Promise<void>;
}

/** Accepts mail on a free loopback port and forwards none. `onDelivery` runs before the reply. */
export async function startSmtpListener(
  onDelivery: (delivery: Delivery) => void,
): Promise<SmtpListener> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((message) => PostalMime.parse(message))
        .then((email) => onDelivery({ ...email, recipients }))
        .then(() => callback(), callback);
    },
  });
  const tcpServer = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(tcpServer, 'listening');
  const address = tcpServer.address();
  if (address === null || typeof address === 'string') {
    throw new Error('The SMTP listener has no TCP address');
  }
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${address.port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
