import type { Services } from '../../src/services/types';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://api.test',
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
    createJpegPart: async (uri) => new Blob([uri]),
    ...overrides,
  };
}
