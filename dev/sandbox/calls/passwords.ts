import { call, defineModule, Refusal } from '../module';

const REQUIRED_STRENGTH = 50;

/** Eight letters of one case are too weak; ten of anything, or eight of three kinds, will do. */
function strengthOf(password: string): number {
  const kinds = [/[a-z]/, /[A-Z]/, /\d/, /[^a-zA-Z\d]/].filter((kind) => kind.test(password));
  return Math.min(100, [...password].length * 5 + (kinds.length - 1) * 5);
}

/** For every call that sets a password. */
export function requireStrong(password: string) {
  if (strengthOf(password) >= REQUIRED_STRENGTH) return;
  throw new Refusal(
    `The password has a strength rating of ${strengthOf(password)}. This system requires ${REQUIRED_STRENGTH} or higher.`,
  );
}

export default defineModule({
  uapi: {
    'PasswdStrength::get_required_strength': call({
      required: ['app'],
      run: () => ({ strength: REQUIRED_STRENGTH }),
    }),

    'UserManager::change_password': call({
      feature: 'password',
      required: ['oldpass', 'newpass'],
      async run(account, { oldpass, newpass }) {
        if (oldpass !== account.password) throw new Refusal('The old password is not correct.');
        requireStrong(newpass);
        await account.setPassword(newpass);
      },
    }),
  },
  api2: {
    'PasswdStrength::get_password_strength': call({
      required: ['password'],
      run: (_account, { password }) => [{ strength: String(strengthOf(password)) }],
    }),
  },
});
