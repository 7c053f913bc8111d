/** The account that the Auth emulator imports from emulatorData/. */
export const TEST_LOGIN = { email: 'traveller@daybound.test', password: 'window-seat' };
