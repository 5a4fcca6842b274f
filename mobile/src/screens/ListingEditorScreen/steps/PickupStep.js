import { useState } from 'react';
import { ChipChoice, FieldFrame } from '../../../components/form';
import { AreaMap, PinMap } from '../../../components/map';
import { PlaceSheet } from '../../../components/places/PlaceSheet';
import {
  Button,
  Card,
  Column,
  Divider,
  IconDisc,
  ListRow,
  Row,
  RowGroup,
  Text,
  Titled,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { findDevicePlace } from '../../../services/location';
import { EditorField, FieldAnchor } from '../components/EditorField';
import { usePickupMove } from '../usePickupMove';

function Audience({ icon, tone, title, detail }) {
  return (
    <Row gap="md">
      <IconDisc name={icon} tone={tone} />
      <Titled title={title} detail={detail} />
    </Row>
  );
}

const Everyone = ({ city }) => (
  <Audience
    icon="earth"
    tone="waiting"
    title="What everyone sees"
    detail={`${city ?? 'Your city'} and a rough area around the ZIP code’s center`}
  />
);

const AcceptedRenter = () => (
  <Audience
    icon="lock-closed"
    tone="good"
    title="Only an accepted renter sees"
    detail="The pin, the street address and your notes"
  />
);

function FirstPlace({ error, onPlace, onSearch }) {
  const locate = useAction(findDevicePlace, { inlineError: true, onSuccess: onPlace });
  return (
    <FieldFrame error={locate.error?.message ?? error}>
      <Button
        kind="secondary"
        icon="navigate"
        title="Use my current location"
        busy={locate.busy}
        onPress={locate.run}
      />
      <Button kind="secondary" icon="search" title="Enter a city or ZIP code" onPress={onSearch} />
    </FieldFrame>
  );
}

function BorderCityChoice({ form }) {
  // An answer empties `borderCities`. The choices stay, so that a wrong answer can be changed.
  const [answeredCities, setAnsweredCities] = useState([]);
  const { borderCities } = form.listing;
  const cities = borderCities.length > 0 ? borderCities : answeredCities;
  if (cities.length === 0) return null;

  function pickCity(pickedCity) {
    setAnsweredCities(cities);
    form.change({ pickedCity });
  }

  return (
    <EditorField
      form={form}
      name="pickedCity"
      as={ChipChoice}
      label="Which side of the state line is it on?"
      options={cities.map((label) => ({ value: label, label }))}
      onChange={pickCity}
    />
  );
}

function PrivateDirections({ form }) {
  return (
    <>
      <EditorField
        form={form}
        name="address"
        label="Street address"
        optional
        autoComplete="street-address"
        autoCapitalize="words"
        hint="Without one, directions lead to the pin."
      />
      <EditorField
        form={form}
        name="pickupNotes"
        label="Pickup notes"
        optional
        multiline
        placeholder="Gate code, where to turn around, which door to knock on…"
      />
    </>
  );
}

export function PickupStep({ form }) {
  const [searching, setSearching] = useState(false);
  const { lat, lng, approxCity, publicLat, publicLng, areaRefusal } = form.listing;
  const error = areaRefusal ?? form.errorAt('lat');
  const { pickPlace, movePin } = usePickupMove(form);
  const search = () => setSearching(true);
  return (
    <>
      {lat == null ? (
        <>
          <FieldAnchor form={form} name="lat">
            <FirstPlace error={error} onPlace={pickPlace} onSearch={search} />
          </FieldAnchor>
          <Card gap="lg">
            <Everyone />
            <AcceptedRenter />
          </Card>
        </>
      ) : (
        <>
          <RowGroup>
            <ListRow
              icon="location-outline"
              title={approxCity ?? 'Pinned spot'}
              trailing={
                <Text variant="strong" color="brandText">
                  Change
                </Text>
              }
              onPress={search}
            />
          </RowGroup>
          <FieldAnchor form={form} name="lat" gap="md">
            <AcceptedRenter />
            <FieldFrame error={error} hint="Drag the pin, or tap the map, to mark the spot.">
              <PinMap lat={lat} lng={lng} height={220} onMove={movePin} />
            </FieldFrame>
          </FieldAnchor>
          <BorderCityChoice key={`${lat},${lng}`} form={form} />
          <PrivateDirections form={form} />
          <Divider />
          <Column gap="md">
            <Everyone city={approxCity} />
            {publicLat != null && <AreaMap lat={publicLat} lng={publicLng} height={160} />}
          </Column>
        </>
      )}
      <PlaceSheet
        title="Pickup area"
        open={searching}
        onClose={() => setSearching(false)}
        onPick={pickPlace}
      />
    </>
  );
}
