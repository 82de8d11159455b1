// `renderScreen` puts the shelf below every screen. Tests of other screens import this to skip it.
jest.mock('@/features/shelf/CameraShelf', () => ({ CameraShelf: () => null }));
