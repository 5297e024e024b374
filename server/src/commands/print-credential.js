/** Prints the password alone on the last line, where a script can read it. */
export function printCredential({user, credential}) {
  const expiryTime = credential.temporaryPasswordExpiresAt.toISOString();
  console.log(
    `Temporary password of ${user.username}, valid until ${expiryTime}:`,
  );
  console.log(credential.temporaryPassword);
}
