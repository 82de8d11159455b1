import { CutoutWorkspace } from '@/features/cutout/CutoutWorkspace';

export function CutoutScreen() {
  return <CutoutWorkspace />;
}
