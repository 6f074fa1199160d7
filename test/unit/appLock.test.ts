const mockPhone = { answer: jest.fn(), level: 1, preferences: { appLock: true } };

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-screen-capture', () => ({}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: () => mockPhone.answer(),
  getEnrolledLevelAsync: async () => mockPhone.level,
}));
jest.mock('@/stores/preferences', () => ({
  changePreferences: async (change) => Object.assign(mockPhone.preferences, change),
}));

const passes = { success: true };
const fails = (error) => ({ success: false, error });
const settle = () => jest.advanceTimersByTimeAsync(0);

let lock;
const isOpen = () => lock.useAppLock.getState().ownerPresent;

async function leaveAndReturn() {
  lock.followAppState('background');
  await jest.advanceTimersByTimeAsync(60_000);
  lock.followAppState('active');
  await settle();
}

function promptStaysUp() {
  let answer;
  mockPhone.answer.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return (result) => (answer(result), settle());
}

beforeEach(async () => {
  jest.resetModules().useFakeTimers();
  mockPhone.answer.mockReset().mockResolvedValue(passes);
  Object.assign(mockPhone, { level: 1, preferences: { appLock: true } });
  lock = await import('@/stores/appLock');
});
afterEach(() => jest.useRealTimers());

test('it starts locked, locks on leaving, and asks once on each return', async () => {
  expect(isOpen()).toBe(false);
  await Promise.all([lock.unlock(), lock.unlock()]);
  expect(isOpen()).toBe(true);
  lock.followAppState('background');
  expect(isOpen()).toBe(false);
  await leaveAndReturn();
  expect(isOpen()).toBe(true);
  expect(mockPhone.answer).toHaveBeenCalledTimes(2);
});

test('leaving just after unlocking still locks', async () => {
  await lock.unlock();
  ['background', 'active'].forEach(lock.followAppState);
  expect(isOpen()).toBe(false);
});

test('the prompts of iOS do not lock it', async () => {
  await lock.unlock();
  await jest.advanceTimersByTimeAsync(60_000);
  ['inactive', 'active'].forEach(lock.followAppState);
  expect(isOpen()).toBe(true);
  expect(mockPhone.answer).toHaveBeenCalledTimes(1);
});

test.each([
  ['before', passes],
  ['after', passes],
  ['before', fails('user_cancel')],
  ['after', fails('user_cancel')],
])(
  'Android’s code screen, answering %s the return with %j, does not loop',
  async (when, result) => {
    const answer = promptStaysUp();
    lock.unlock();
    lock.followAppState('background');
    await jest.advanceTimersByTimeAsync(10_000);
    if (when === 'before') await answer(result);
    lock.followAppState('active');
    await answer(result);
    expect(isOpen()).toBe(result.success);
    expect(mockPhone.answer).toHaveBeenCalledTimes(1);
  },
);

test('a check that passes as the owner leaves does not open it for whoever returns', async () => {
  const answer = promptStaysUp();
  lock.unlock();
  lock.followAppState('background');
  await answer(passes);
  mockPhone.answer.mockResolvedValue(fails('authentication_failed'));
  await jest.advanceTimersByTimeAsync(60_000);
  lock.followAppState('active');
  await settle();
  expect(isOpen()).toBe(false);
});

test.each(['user_cancel', 'lockout', 'not_available', 'not_enrolled', new Error('no activity')])(
  'it stays locked and on after %s',
  async (error) => {
    if (error instanceof Error) mockPhone.answer.mockRejectedValue(error);
    else mockPhone.answer.mockResolvedValue(fails(error));
    await leaveAndReturn();
    expect(await lock.switchAppLock(false)).toBe('refused');
    expect([isOpen(), mockPhone.preferences.appLock]).toEqual([false, true]);
  },
);

test('switching it needs a passed check, and then does not ask again', async () => {
  await lock.switchAppLock(false);
  expect(mockPhone.preferences.appLock).toBe(false);
  mockPhone.answer.mockResolvedValueOnce(fails('user_cancel'));
  await lock.switchAppLock(true);
  expect(mockPhone.preferences.appLock).toBe(false);
  await lock.switchAppLock(true);
  await lock.unlock();
  expect(mockPhone.preferences.appLock).toBe(true);
  expect(mockPhone.answer).toHaveBeenCalledTimes(3);
});

test.each(['not_enrolled', 'passcode_not_set'])(
  'without a device code (%s) it can be turned off, but not on',
  async (error) => {
    mockPhone.level = 0;
    mockPhone.answer.mockResolvedValue(fails(error));
    await lock.unlock();
    expect(lock.useAppLock.getState()).toEqual({ ownerPresent: false, codeRemoved: true });
    await lock.switchAppLock(false);
    await lock.switchAppLock(true);
    expect(mockPhone.preferences.appLock).toBe(false);
  },
);
