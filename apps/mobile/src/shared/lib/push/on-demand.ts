import { createHandlers } from './handlers';
import type { PushMessage, PushPermission, PushService } from './types';

interface Device {
  permission: PushPermission;
  /** What the user says when asked. */
  answer: 'granted' | 'denied';
  shown: PushMessage[];
  launchingTap: PushMessage | null;
}

const newDevice = (): Device => ({
  permission: 'undetermined',
  answer: 'granted',
  shown: [],
  launchingTap: null,
});

const received = createHandlers();
const opened = createHandlers();
const device = newDevice();
let backgroundWork = async () => {};

/** The service for tests. */
export const onDemandPush: PushService = {
  async register() {
    if (device.permission === 'undetermined') device.permission = device.answer;
    return device.permission === 'granted' ? 'on-demand-token' : null;
  },

  permission: async () => device.permission,

  async show(message) {
    if (device.permission !== 'granted') return;
    device.shown.push(message);
    received.emit(message);
  },

  onReceive: received.add,

  onOpen(handler) {
    const { launchingTap } = device;
    device.launchingTap = null;
    if (launchingTap) handler(launchingTap);
    return opened.add(handler);
  },

  inBackground(work) {
    backgroundWork = work;
  },

  async unregister() {
    Object.assign(device, { shown: [], launchingTap: null });
  },
};

/** How a test plays the user and the system. */
export const pushControls = {
  device,
  reset: () => void Object.assign(device, newDevice()),
  wake: () => backgroundWork(),
  /** With the app closed, this is the tap that launches it. */
  tap(message: PushMessage) {
    if (opened.isEmpty()) device.launchingTap = message;
    opened.emit(message);
  },
};
