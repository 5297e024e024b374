import {findSettings} from '../settings/repository.js';
import {buildCredentialMail} from './build-credential-mail.js';

/** Never rejects: the password is already stored, so the admin must still receive it. */
async function mailPassword({database, mailer, log}, user, temporaryPassword) {
  if (!user.email) {
    return 'no_address';
  }
  if (!mailer) {
    return 'no_smtp';
  }
  try {
    const {organizationName} = await findSettings(database);
    await mailer.sendMail(
      buildCredentialMail({user, temporaryPassword, organizationName}),
    );
    return 'mailed';
  } catch ({code, responseCode}) {
    // The error's message can quote the recipient's address.
    log.warn({userId: user.id, code, responseCode}, 'credential mail failed');
    return 'send_failed';
  }
}

/** Mails `credential` if it can. The result holds the password only if it could not. */
export async function deliverCredential(server, {user, credential}) {
  if (!credential) {
    return {
      credentialDelivery: 'unknown',
      temporaryPassword: null,
      temporaryPasswordExpiresAt: null,
    };
  }
  const {temporaryPassword, temporaryPasswordExpiresAt} = credential;
  const credentialDelivery = await mailPassword(
    server,
    user,
    temporaryPassword,
  );
  return {
    credentialDelivery,
    temporaryPassword:
      credentialDelivery === 'mailed' ? null : temporaryPassword,
    temporaryPasswordExpiresAt,
  };
}
