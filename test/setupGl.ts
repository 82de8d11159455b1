// Jest has no GL context, so the canvas draws nothing. A test can make `Canvas` throw instead.
jest.mock('@react-three/fiber', () => ({ Canvas: jest.fn(() => null) }));

// three.cjs only forwards to the ES module, which Jest cannot require untransformed.
jest.mock('three', () => jest.requireActual('../node_modules/three/build/three.module.js'));
