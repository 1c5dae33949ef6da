import { SECOND_MS } from '@rifqa/rules';
import nodemailer from 'nodemailer';

const TIMEOUT_MS = 20 * SECOND_MS;

/** A mailer has `sendMail({from, to, subject, text, html, headers})`. */
export const createSmtpMailer = smtpUrl =>
  nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
