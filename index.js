import './src/services/native/polyfills';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerApp } from './src/services/native/registerApp';
import NativeBuildSettings from './specs/NativeBuildSettings';

registerApp(createNativeServices(NativeBuildSettings.getApiUrl()));
