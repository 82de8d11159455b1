import { BufferGeometry } from 'three';
import { WebGLGeometries } from 'three/src/renderers/webgl/WebGLGeometries.js';

test('after the app has loaded, three tracks a geometry on an engine like Hermes', () => {
  Reflect.deleteProperty(globalThis, 'FinalizationRegistry');
  const info = { memory: { geometries: 0 } };

  jest.requireActual('./App');
  WebGLGeometries(null, null, info, null).get(null, new BufferGeometry());

  expect(info.memory.geometries).toBe(1);
});
