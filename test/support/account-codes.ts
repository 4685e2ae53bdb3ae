import { retry } from 'es-toolkit';

/** Returns the code of the mail at `mailIndex` among those to `email` whose subject starts with `subjectPrefix`. */
export function waitForCode(backend, email, subjectPrefix, mailIndex = 0) {
  return retry(
    async () => {
      const mail = backend.smtp.mails.filter(({ to, subject }) => to === email && subject.startsWith(subjectPrefix))[
        mailIndex
      ];
      if (!mail) throw new Error(`No mail with subject prefix "${subjectPrefix}" at index ${mailIndex} for ${email}`);
      return /\d{6}/.exec(mail.text)[0];
    },
    { retries: 400, delay: 50 },
  );
}
