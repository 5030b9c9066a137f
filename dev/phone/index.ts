import '../../src/services/native/polyfills';
import NativeBuildSettings from '../../specs/NativeBuildSettings';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { registerApp } from '../../src/services/native/registerApp';
import { createFakeBilling } from '../fakes/billing';
import { getStackPorts } from '../ports';

const apiUrl = NativeBuildSettings.getApiUrl() || `http://127.0.0.1:${getStackPorts(0).api}`;

registerApp({ ...createNativeServices(apiUrl), billing: createFakeBilling() });
