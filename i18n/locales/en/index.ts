import cameraModel from './cameraModel.json';
import collections from './collections.json';
import common from './common.json';
import cutout from './cutout.json';
import detail from './detail.json';
import editor from './editor.json';
import grid from './grid.json';
import legal from './legal.json';
import paywall from './paywall.json';
import photoSource from './photoSource.json';
import placement from './placement.json';
import settings from './settings.json';
import shelf from './shelf.json';
import studio from './studio.json';
import sync from './sync.json';

export const en = {
  cameraModel,
  collections,
  common,
  cutout,
  detail,
  editor,
  grid,
  legal,
  paywall,
  photoSource,
  placement,
  settings,
  shelf,
  studio,
  sync,
};
