import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import './app.css';

const MAX_PHONE_WIDTH = 700;

const container = document.getElementById('root') as HTMLElement;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  const { renderDesktop } = await import('./desktop/renderDesktop');
  renderDesktop(container);
} else {
  // Skia reads CanvasKit when it is imported, so the app loads after it.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { renderApp } = await import('./renderApp');
  renderApp(container);
}
