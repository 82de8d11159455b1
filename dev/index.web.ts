/* eslint-disable @typescript-eslint/no-require-imports -- Skia's web module reads CanvasKit when it is evaluated, so the app is required after CanvasKit has loaded. */
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createElement } from 'react';

// The browser has its own entry point, because CanvasKit cannot be bundled for a phone.
async function startPreview() {
  const wasmUri = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;
  await LoadSkiaWeb({ locateFile: () => wasmUri });
  const preview = require('./previewEnvironment') as typeof import('./previewEnvironment');
  const { DevRoot } = require('./DevRoot') as typeof import('./DevRoot');
  const parameters = new URLSearchParams(location.search);
  const environment = await preview.createPreviewEnvironment(parameters.get('device') ?? 'a');
  const isMenuVisible = parameters.get('menu') !== 'hidden';
  registerRootComponent(() => createElement(DevRoot, { environment, isMenuVisible }));
}

void startPreview();
