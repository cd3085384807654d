import type { Outing } from '@nature-guide/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { Linking, Platform, ScrollView, View } from 'react-native';
import { Picture } from '@/components/shared/Picture';
import { Button, Screen } from '@/components/ui';
import { serverUrl } from '@/lib/api/serverUrl';
import { directionsUrl } from '@/lib/guide/directions';
import { showToast } from '@/store/toast';
import { RetiredBanner } from './RetiredBanner';
import { WaypointHeading, WaypointNotes } from './WaypointNotes';
import { NotInCatalog } from './WithOuting';

/** Shown whole, in its own shape, once that is known. */
function WaypointPhoto({ url, label }: { url: string; label: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  return (
    <View className="overflow-hidden rounded-card bg-well">
      <Picture
        accessible
        accessibilityLabel={label}
        source={serverUrl(url)}
        transition={200}
        style={{ aspectRatio }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}

export function WaypointScreen({
  outing,
  waypointId,
}: {
  outing: Outing;
  waypointId: string;
}): ReactElement {
  const waypoint = outing.waypoints.find(({ id }) => id === waypointId);
  if (!waypoint) {
    return (
      <Screen title={outing.title}>
        <NotInCatalog subject="waypoint" />
      </Screen>
    );
  }
  const openDirections = (): void =>
    void Linking.openURL(directionsUrl(waypoint, Platform.OS)).catch(() =>
      showToast('We could not find a map app to give you directions.', 'problem'),
    );
  return (
    <Screen
      title={outing.title}
      footer={<Button glyph={Navigation} label="Directions" onPress={openDirections} />}
    >
      <ScrollView contentContainerClassName="gap-4 px-4 pb-6 pt-2">
        {outing.status === 'retired' && <RetiredBanner />}
        <WaypointHeading waypoint={waypoint} count={outing.waypoints.length} kind="title" />
        <WaypointNotes waypoint={waypoint} />
        {waypoint.photoUrls.map((url, index) => (
          <WaypointPhoto key={index} url={url} label={`Photo ${index + 1} of ${waypoint.name}`} />
        ))}
      </ScrollView>
    </Screen>
  );
}
