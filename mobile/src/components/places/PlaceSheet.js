import { formatTrailerTally } from '@towfolk/domain/search';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { findClearPlace, usePlaceSuggestions } from '../../hooks/usePlaceSuggestions';
import { useTopCities } from '../../hooks/useSearchResults';
import { findDevicePlace } from '../../services/location';
import { radius, space, useColors } from '../../theme';
import { TextBox } from '../form';
import { Loaded, Sheet } from '../layout';
import { Column, IconButton, IconDisc, ListRow, Notice, Picture, Text } from '../ui';

function PlaceRows({ places, icon, onPick }) {
  return places.map((place) => (
    <ListRow
      key={place.label}
      leading={<IconDisc name={icon} tone="neutral" size={32} />}
      title={place.label}
      trailing={null}
      onPress={() => onPick(place)}
    />
  ));
}

function TopCityRows({ onPick }) {
  const cities = useTopCities().data?.items ?? [];
  if (cities.length === 0) return null;
  return (
    <>
      <Text variant="label" color="muted" role="heading" aria-level={2} style={styles.heading}>
        Cities with the most trailers
      </Text>
      {cities.map((city) => (
        <ListRow
          key={city.label}
          leading={<Picture uri={city.photoUrl} style={styles.cityPhoto} />}
          title={city.label}
          detail={formatTrailerTally(city)}
          trailing={null}
          onPress={() => onPick(city)}
        />
      ))}
    </>
  );
}

function DevicePlaceRow({ onPick }) {
  const { brandText } = useColors();
  const { run, busy, error } = useAction(findDevicePlace, { inlineError: true, onSuccess: onPick });
  return (
    <>
      <ListRow
        leading={<IconDisc name="navigate" size={32} />}
        title="Use my current location"
        trailing={busy ? <ActivityIndicator aria-hidden color={brandText} /> : null}
        aria-busy={busy}
        onPress={run}
      />
      {error && <Notice tone="bad" message={error.message} />}
    </>
  );
}

function PlaceFinder({ recent, showsTopCities, onPick }) {
  const [text, setText] = useState('');
  const typed = text.trim();
  const suggestions = usePlaceSuggestions(typed);
  const [ambiguousText, setAmbiguousText] = useState();
  const submit = useAction(findClearPlace, {
    onSuccess: (place) => (place ? onPick(place) : setAmbiguousText(typed)),
  });
  const clearButton = (
    <IconButton icon="close-circle" label="Clear text" color="muted" onPress={() => setText('')} />
  );
  return (
    <>
      <TextBox
        label="City or ZIP code"
        icon="search"
        placeholder="Like Austin, TX or 78701"
        value={text}
        onChange={setText}
        onSubmitEditing={() => typed && submit.run(typed)}
        trailing={text ? clearButton : null}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <Column aria-live="polite">
        {typed ? (
          <Loaded query={suggestions} skeleton={[44, 44, 44]}>
            {({ items, message }) =>
              message ? (
                <Notice icon="help-circle" message={message} />
              ) : (
                <>
                  {ambiguousText === typed && (
                    <Notice
                      tone="brand"
                      icon="help-circle"
                      message={
                        items.length > 1 ? 'Which one do you mean?' : 'Is this the place you mean?'
                      }
                    />
                  )}
                  <PlaceRows places={items} icon="location" onPick={onPick} />
                </>
              )
            }
          </Loaded>
        ) : (
          <>
            <DevicePlaceRow onPick={onPick} />
            <PlaceRows places={recent} icon="time" onPick={onPick} />
            {showsTopCities && <TopCityRows onPick={onPick} />}
          </>
        )}
      </Column>
    </>
  );
}

/** `onPick` gets `{ label, lat, lng, timeZone }`, with `fromDevice` for the phone's own position. */
export function PlaceSheet({
  open,
  onClose,
  onPick,
  title = 'Choose a place',
  recent = [],
  showsTopCities,
}) {
  function pickPlace(place) {
    onClose();
    onPick(place);
  }
  return (
    <Sheet open={open} onClose={onClose} title={title} tall>
      <PlaceFinder recent={recent} showsTopCities={showsTopCities} onPick={pickPlace} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg },
  cityPhoto: { width: 60, height: 40, borderRadius: radius.small },
});
