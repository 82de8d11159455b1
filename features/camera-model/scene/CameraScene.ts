import {
  Group,
  Matrix4,
  PerspectiveCamera,
  Raycaster,
  Scene,
  Vector2,
  Vector3,
  type WebGLRenderer,
} from 'three';
import type { CameraAppearance } from '@/domain/cameras';
import {
  findNearestLocation,
  getBodyDistance,
  getFaceLocation,
  getSurfacePoint,
  type FaceLocation,
} from '@/domain/cameraSurface';
import type { Point, Size } from '@/domain/geometry';
import type { FileStorage } from '@/services/files/FileStorage';
import { getPaints, getWordmarkColor } from '../config/paints';
import type { Orbit, Pose } from '../utils/Orbit';
import { CameraBody } from './CameraBody';
import { capturePixels, encodeCapture } from './capture';
import { Decal } from './Decal';
import { renderWordmark } from './decalImages';
import { Landing, type LandingRequest } from './Landing';
import { RENDER_ORDER } from './layers';
import { StickerLayer } from './StickerLayer';

const VIEW_DISTANCE = 12;
/** Encloses the model and its shadow. A short depth range suits a 16-bit depth buffer. */
const SCENE_RADIUS = 3;
const SHARED_IMAGE_SIZE = { width: 1280, height: 1120 };
const SHARED_IMAGE_ZOOM = 0.88;
const MAX_MARCH_STEP_COUNT = 64;
const MIN_MARCH_STEP = 0.004;

/** Everything that one canvas draws. Points are in the view's coordinates. */
export class CameraScene {
  readonly stickers: StickerLayer;
  private readonly body = new CameraBody();
  private readonly wordmark = new Decal(renderWordmark(), 0);
  private readonly model = new Group();
  private readonly root = new Scene().add(this.model);
  private readonly viewCamera = new PerspectiveCamera(
    20,
    1,
    VIEW_DISTANCE - SCENE_RADIUS,
    VIEW_DISTANCE + SCENE_RADIUS,
  );
  private viewSize: Size = { width: 1, height: 1 };
  private landing?: Landing;

  constructor(
    private readonly renderer: WebGLRenderer,
    private readonly orbit: Orbit,
    files: FileStorage,
    private readonly requestFrame: () => void,
  ) {
    this.stickers = new StickerLayer(files, requestFrame);
    this.wordmark.setPose({
      ...getFaceLocation('front', { x: -0.11, y: 0.81 }),
      rotationDeg: 0,
      scale: 1.05,
    });
    this.wordmark.mesh.renderOrder = RENDER_ORDER.wordmark;
    this.model.add(this.body.group, this.wordmark.mesh, this.stickers.group);
    this.viewCamera.position.z = VIEW_DISTANCE;
  }

  setAppearance(appearance: CameraAppearance): void {
    const paints = getPaints(appearance);
    this.body.setPaints(paints);
    this.wordmark.setTint(getWordmarkColor(paints.plate.color));
    this.requestFrame();
  }

  /** Replaces a running landing. Undefined cancels it. */
  setLanding(request?: LandingRequest): void {
    if (this.landing) this.stickers.resetDecal(this.landing.request.stickerId);
    this.landing = request && new Landing(request, this.stickers, this.orbit);
    this.requestFrame();
  }

  /** Advances the animations by `seconds` and draws. Returns true if another frame is needed. */
  drawFrame(viewSize: Size, seconds: number): boolean {
    const { landing } = this;
    if (landing && !landing.advanceTime(seconds)) {
      this.landing = undefined;
      landing.request.onEnd();
    }
    const isMoving = this.orbit.advanceTime(seconds);
    this.viewSize = viewSize;
    this.frameModel(viewSize, this.orbit.pose);
    this.renderer.render(this.root, this.viewCamera);
    return isMoving || this.landing !== undefined;
  }

  /** Returns a transparent PNG of the whole camera at its current angle. */
  async capturePng(): Promise<Uint8Array> {
    await this.stickers.waitUntilLoaded();
    this.frameModel(SHARED_IMAGE_SIZE, { ...this.orbit.pose, zoom: SHARED_IMAGE_ZOOM });
    const pixels = capturePixels(this.renderer, this.root, this.viewCamera, SHARED_IMAGE_SIZE);
    // On phones every render call presents the screen, so it is redrawn before the slow encoding.
    this.drawFrame(this.viewSize, 0);
    return encodeCapture(pixels);
  }

  findStickerAt(point: Point): string | undefined {
    const raycaster = this.createRaycaster(point);
    const hit = this.stickers.intersectStickers(raycaster);
    return hit && hit.distance < this.body.getHardwareDistance(raycaster)
      ? hit.stickerId
      : undefined;
  }

  /** Returns the location under `point`, or the nearest one if the point is beside the body. */
  findLocationAt(point: Point): { location: FaceLocation; isOnBody: boolean } {
    const { ray } = this.createRaycaster(point);
    ray.applyMatrix4(new Matrix4().copy(this.model.matrixWorld).invert());
    const position = ray.at(VIEW_DISTANCE - SCENE_RADIUS, new Vector3());
    let distance = getBodyDistance(position);
    // The body is convex, so the distance falls until the ray hits it or passes closest to it.
    for (let step = 0; step < MAX_MARCH_STEP_COUNT && distance > MIN_MARCH_STEP; step++) {
      const nextPosition = position.clone().addScaledVector(ray.direction, Math.min(distance, 0.2));
      const nextDistance = getBodyDistance(nextPosition);
      if (nextDistance >= distance) break;
      position.copy(nextPosition);
      distance = nextDistance;
    }
    return { location: findNearestLocation(position), isOnBody: distance < 10 * MIN_MARCH_STEP };
  }

  /** Returns where `location` appears, or undefined if it faces away. */
  projectLocation(location: FaceLocation): Point | undefined {
    const surfacePoint = getSurfacePoint(location);
    const position = this.model.localToWorld(new Vector3().copy(surfacePoint.position));
    const normal = new Vector3().copy(surfacePoint.normal).applyQuaternion(this.model.quaternion);
    if (normal.dot(this.viewCamera.position) < normal.dot(position)) return undefined;
    const { x, y } = position.project(this.viewCamera);
    return { x: ((1 + x) * this.viewSize.width) / 2, y: ((1 - y) * this.viewSize.height) / 2 };
  }

  dispose(): void {
    this.body.dispose();
    this.wordmark.dispose();
    this.stickers.dispose();
  }

  private frameModel({ width, height }: Size, { yaw, pitch, zoom }: Pose): void {
    const aspect = width / height;
    // The room that the model needs at any yaw. Pitch brings one edge nearer, which enlarges it.
    const tilt = Math.abs(Math.sin(pitch));
    const modelHalfWidth = 1.89 + 0.14 * tilt;
    const modelHalfHeight = 1.34 * Math.cos(pitch) + 1.5 * tilt;
    const halfHeight = Math.max(modelHalfHeight, modelHalfWidth / aspect) / zoom;
    this.viewCamera.aspect = aspect;
    this.viewCamera.fov = (Math.atan(halfHeight / VIEW_DISTANCE) * 360) / Math.PI;
    this.viewCamera.updateProjectionMatrix();
    this.viewCamera.updateMatrixWorld();
    this.model.rotation.set(pitch, yaw, 0);
    this.model.updateMatrixWorld();
  }

  private createRaycaster({ x, y }: Point): Raycaster {
    const { width, height } = this.viewSize;
    const raycaster = new Raycaster();
    raycaster.setFromCamera(
      new Vector2((2 * x) / width - 1, 1 - (2 * y) / height),
      this.viewCamera,
    );
    return raycaster;
  }
}
