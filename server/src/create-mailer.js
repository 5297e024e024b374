import nodemailer from 'nodemailer';
import {isLoopbackHost} from './is-loopback-host.js';

// An admin waits for the send, so it must fail well within the app's request timeout.
const SMTP_TIMEOUT_MS = 4000;

/** Returns a nodemailer transport, or null when SMTP_URL is not set. */
export function createMailer({SMTP_URL, MAIL_FROM}) {
  if (!SMTP_URL) {
    return null;
  }
  if (!MAIL_FROM) {
    throw new Error('MAIL_FROM is required when SMTP_URL is set');
  }
  const {protocol, hostname, port, username, password} = new URL(SMTP_URL);
  return nodemailer.createTransport(
    {
      host: hostname,
      port: Number(port) || undefined,
      secure: protocol === 'smtps:',
      requireTLS: !isLoopbackHost(hostname),
      auth: username
        ? {
            user: decodeURIComponent(username),
            pass: decodeURIComponent(password),
          }
        : undefined,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: MAIL_FROM},
  );
}
