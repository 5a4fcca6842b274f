import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { keyOfPin, PriceMap } from '../../../components/map';
import { useMapArea } from '../../../hooks/useMapArea';
import { usePins } from '../../../hooks/useSearchResults';
import { useStyles } from '../ExploreMapScreen.styles';
import { MapStatus } from './MapStatus';
import { PinPreview } from './PinPreview';

/** `children` float at the top. */
export function TrailerMap({ search, framing, onReframe, onOpenSheet, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const map = useMapArea(framing.place, framing.trailers);
  const pins = usePins(map.area, search.criteria);
  const [selectedKey, setSelectedKey] = useState(null);
  const items = pins.data?.items ?? [];
  const selected = items.find((pin) => keyOfPin(pin) === selectedKey);
  return (
    <View style={styles.screen}>
      <View style={[styles.controls, { top }]}>
        {children}
        <MapStatus
          pins={pins}
          moved={map.moved}
          onSearchView={map.searchView}
          search={search}
          onReframe={onReframe}
          onOpenSheet={onOpenSheet}
        />
      </View>
      <PriceMap
        bounds={map.start}
        view={map.view}
        onViewChange={map.setView}
        pins={items}
        selectedKey={selectedKey}
        onSelect={setSelectedKey}
      />
      {selected && (
        <PinPreview
          key={selectedKey}
          pin={selected}
          search={search}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </View>
  );
}
