const LENGTH = 20;
// 64 characters in all, so a random byte picks one without bias. Look-alikes are left out.
const GROUPS = ['abcdefghijkmnpqrstuvwxyz', 'ABCDEFGHJKLMNPQRSTUVWXYZ', '23456789', '-_.!*+=~'];
const ALPHABET = GROUPS.join('');

export function generatePassword(randomBytes: (count: number) => Uint8Array): string {
  const characters = Array.from(randomBytes(LENGTH), (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length),
  );
  const hasEveryGroup = GROUPS.every((group) => characters.some((one) => group.includes(one)));
  return hasEveryGroup ? characters.join('') : generatePassword(randomBytes);
}
