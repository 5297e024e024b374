/** Loads the lists on first use, so that they do not delay the start of a process. */
export async function loadWordLists() {
  const {dictionary} = await import('@zxcvbn-ts/language-common');
  return {
    dicewareWords: dictionary['diceware-common'],
    commonPasswords: dictionary['passwords-common'],
  };
}
