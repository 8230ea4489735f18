// A map camera that frames a shrinking path until the user pans.

import { useState } from 'react';

import { computeDistanceMeters, type GeoPoint } from '../helpers/geometry';
import type { MapCamera } from '../services/device';

/** The camera reframes each time that the distance between the path's ends changes this much. */
const REFRAME_DISTANCE_RATIO = 1.5;

/** Constant while the start moves a little, so that a marker animates over a static map. */
function buildFramingKey([start, ...otherPoints]: GeoPoint[]): string {
  const end = otherPoints.at(-1);
  const meters = start && end ? computeDistanceMeters(start, end) : 0;
  return JSON.stringify([end, Math.floor(Math.log1p(meters) / Math.log(REFRAME_DISTANCE_RATIO))]);
}

/** A new `revision` frames `path` again and resumes following after a pan. */
export function useFollowCamera(path: GeoPoint[], revision: number) {
  const camera: MapCamera = { kind: 'fit', points: path, revision };
  const currentFraming = { camera, key: buildFramingKey(path), isFollowing: true };
  const [framing, setFraming] = useState(currentFraming);
  if (
    framing.camera.revision !== revision ||
    (framing.isFollowing && framing.key !== currentFraming.key)
  ) {
    setFraming(currentFraming);
  }
  return {
    camera: framing.camera,
    stopFollowing: () => setFraming(previous => ({ ...previous, isFollowing: false })),
  };
}
