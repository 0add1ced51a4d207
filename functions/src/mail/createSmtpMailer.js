const SMTP_TIMEOUT_MS = 15_000;

/**
 * `getSettings` returns `{ sender, transport }`, where `transport` holds
 * nodemailer's SMTP options. It is called per message, because a secret is
 * readable only while a function runs.
 */
export default function createSmtpMailer(getSettings) {
  return {
    async sendMail({ to, subject, text }) {
      const { createTransport } = await import("nodemailer");
      const { sender, transport } = getSettings();
      await createTransport({
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
        ...transport,
      }).sendMail({ from: sender, to: { address: to }, subject, text });
    },
  };
}
