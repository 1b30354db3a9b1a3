import { registerApp } from '../../src/registerApp';
import { getDevApiUrl } from '../getDevApiUrl';
import { adaptBrowser } from './adaptBrowser';
import { BrowserDatePicker } from './BrowserDatePicker';
import { SchematicMapView } from './map/SchematicMapView';

adaptBrowser();
registerApp({
  apiUrl: window.puddlehopApiUrl ?? getDevApiUrl(window.location.hostname),
  MapView: SchematicMapView,
  DatePicker: BrowserDatePicker,
  createJpegPart: async (uri) => (await fetch(uri)).blob(),
});
