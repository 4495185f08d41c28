import { createHandlers } from '@/shared/lib/push/handlers';
import type { PushMessage, PushPermission, PushService } from '@/shared/lib/push/types';

interface Device {
  permission: PushPermission;
  /** What the user says when asked. */
  answer: 'granted' | 'denied';
  /** Makes `show` fail. */
  isBroken: boolean;
  shown: PushMessage[];
  launchingTap: PushMessage | null;
}

const newDevice = (): Device => ({
  permission: 'undetermined',
  answer: 'granted',
  isBroken: false,
  shown: [],
  launchingTap: null,
});

const received = createHandlers();
const opened = createHandlers();
const device = newDevice();
let backgroundWork = async () => {};

export const onDemandPush: PushService = {
  async register() {
    if (device.permission === 'undetermined') device.permission = device.answer;
    return device.permission === 'granted' ? 'on-demand-token' : null;
  },

  permission: async () => device.permission,

  async show(message) {
    if (device.permission !== 'granted') return;
    if (device.isBroken) throw new Error('Not shown');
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
