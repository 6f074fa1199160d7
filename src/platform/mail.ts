import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

/** Opens a draft for the owner to finish. False when the phone has no mail app set up. */
export async function composeMail({ to, ...draft }: { to: string; subject: string; body: string }) {
  try {
    if (!(await isAvailableAsync())) return false;
    await composeAsync({ recipients: [to], ...draft });
    return true;
  } catch {
    return false;
  }
}
