import { registerApp } from '../../src/registerApp';
import { getDevApiUrl } from '../getDevApiUrl';
import { BrowserDatePicker } from './BrowserDatePicker';
import { SchematicMapView } from './map/SchematicMapView';

registerApp({
  apiUrl: window.puddlehopApiUrl ?? getDevApiUrl(window.location.hostname),
  MapView: SchematicMapView,
  DatePicker: BrowserDatePicker,
});
