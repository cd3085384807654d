// In a browser expo-location never asks for GPS, and drops every error.
import type { PositionWatch } from './position';

export function watchPosition({ onAccess, onFix, onLost }: PositionWatch): () => void {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords: { latitude, longitude, accuracy } }) => {
      onAccess('allowed');
      onFix({ lat: latitude, lng: longitude, accuracy });
    },
    (error) => (error.code === error.PERMISSION_DENIED ? onAccess('refused') : onLost()),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
