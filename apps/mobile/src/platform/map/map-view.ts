import type { Coordinates } from '@campus/domain/geography';
import type { Language } from '@campus/domain/language';
import type { ReactElement } from 'react';

export const MIN_MAP_ZOOM = 11;
export const MAX_MAP_ZOOM = 19;
export const CAMERA_ANIMATION_MS = 350;

export type MapCamera = { center: Coordinates; zoom: number };

export type MapMarker = {
  id: string;
  coordinates: Coordinates;
  /** Centered on `coordinates`. Its size must be constant: iOS re-adds a marker that resizes. */
  element: ReactElement;
  accessibilityLabel: string;
  zIndex: number;
  onPress?: () => void;
};

/** A north-up map that fills its parent. The app draws the markers and the attribution. */
export type MapViewProps = {
  colorScheme: 'light' | 'dark';
  language: Language;
  /** The map moves whenever this is a new object. Gestures move it freely in between. */
  camera: MapCamera;
  /** Points covered by other views. `camera.center` appears in the middle of the remainder. */
  padding: { top: number; bottom: number };
  markers: MapMarker[];
  /** Called when a gesture or an animation ends. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Called when the style cannot be loaded. Mounting the view again retries. */
  onLoadError: () => void;
};

export function createMapStyleUrl(
  apiUrl: string,
  { colorScheme, language }: Pick<MapViewProps, 'colorScheme' | 'language'>,
): string {
  return `${apiUrl}/tiles/style.json?theme=${colorScheme}&language=${language}`;
}
