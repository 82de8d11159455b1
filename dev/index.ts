/* eslint-disable @typescript-eslint/no-require-imports -- Skia's web module reads CanvasKit when it is evaluated, so the app is required after CanvasKit has loaded. */
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createElement } from 'react';
import { Platform } from 'react-native';
import type { DevEnvironment } from './DevEnvironment';

function registerApp(environment: DevEnvironment, isMenuVisible: boolean) {
  const { DevRoot } = require('./DevRoot') as typeof import('./DevRoot');
  registerRootComponent(() => createElement(DevRoot, { environment, isMenuVisible }));
}

async function startPreview() {
  const wasmUri = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;
  await LoadSkiaWeb({ locateFile: () => wasmUri });
  const preview = require('./previewEnvironment') as typeof import('./previewEnvironment');
  const parameters = new URLSearchParams(location.search);
  const environment = await preview.createPreviewEnvironment(parameters.get('device') ?? 'a');
  registerApp(environment, parameters.get('menu') !== 'hidden');
}

function startOnPhone() {
  const phone = require('./phoneEnvironment') as typeof import('./phoneEnvironment');
  registerApp(phone.createPhoneEnvironment(), true);
}

if (Platform.OS === 'web') void startPreview();
else startOnPhone();
