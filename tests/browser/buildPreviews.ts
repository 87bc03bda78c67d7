import { buildPreview } from '../support/preview';

export default function buildPreviews() {
  if (process.env.REUSE_BUILDS) return;
  buildPreview('keyed');
  buildPreview('keyless');
}
