/** The phone that the app runs on. It outlives a restart of the app, and is wiped before each test. */
export const device = {
  language: 'en',
  online: true,
  keychain: new Map<string, string>(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
  loadFonts: (): [boolean, Error | null] => [true, null],
};

const factory = { ...device };

export function resetDevice() {
  Object.assign(device, factory);
  device.keychain.clear();
}
