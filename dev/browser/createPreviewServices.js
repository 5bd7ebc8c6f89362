import { createAppState } from '../../services/createAppState';
import { getDevice } from '../../services/getDevice';
import { createEmulatorCloud } from '../cloud/createEmulatorCloud';
import { createFakeClock, createFakeNetwork } from '../fakes/createFakeDeviceServices';
import { createFakeServices } from '../fakes/createFakeServices';
import { createBrowserFiles } from './createBrowserFiles';

const clock = createFakeClock();
const network = createFakeNetwork();
const cloud = createEmulatorCloud({ network, clock });

export function createPreviewServices(storage) {
  return createFakeServices({
    storage,
    clock,
    network,
    cloud,
    appState: createAppState(),
    files: createBrowserFiles(),
    device: { ...getDevice(), platform: 'ios' },
    links: {
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openSettings: async () => console.info('A phone would open its Settings app here.'),
    },
  });
}
