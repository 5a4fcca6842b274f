import { getStatusLabel } from '@towfolk/domain/format';
import { describeVehicle } from '@towfolk/domain/towing';
import { ID_STATUS_LOOKS } from '../../../components/account/idStatusLooks';
import { RouteRow } from '../../../components/account/RouteRow';
import { Badge, Column, RowGroup, Text } from '../../../components/ui';
import { APPEARANCES, usePreferences } from '../../../stores/preferences';
import { useTowVehicle } from '../../../stores/towVehicle';
import { useStyles } from '../ProfileScreen.styles';

function Group({ title, children }) {
  return (
    <Column gap="sm">
      <Text
        variant="eyebrow"
        color="muted"
        role="heading"
        aria-level={2}
        style={useStyles().groupTitle}
      >
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

/** A guest gets the rows that need no account. */
export function ProfileMenu({ viewer }) {
  const vehicle = useTowVehicle();
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <>
      {viewer && (
        <Group title="Account">
          <RouteRow to="PersonalDetails" icon="person-outline" title="Personal details" />
          <RouteRow
            to="Verification"
            icon="shield-checkmark-outline"
            title="ID verification"
            trailing={<Badge {...getStatusLabel(ID_STATUS_LOOKS, viewer.idStatus)} />}
          />
          <RouteRow to="SavedCards" icon="card-outline" title="Saved cards" />
          <RouteRow to="PayoutAccount" icon="wallet-outline" title="Payout account" />
          {viewer.ratingCount > 0 && (
            <RouteRow
              to="PersonReviews"
              params={{ personId: viewer.id }}
              icon="star-outline"
              title="Reviews of you"
            />
          )}
        </Group>
      )}
      <Group title="Renting">
        {viewer && <RouteRow to="SavedTrailers" icon="heart-outline" title="Saved trailers" />}
        {viewer && <RouteRow to="CityAlerts" icon="location-outline" title="City alerts" />}
        <RouteRow
          to="TowVehicle"
          icon="car-outline"
          title="Tow vehicle"
          detail={vehicle ? describeVehicle(vehicle) : 'See what you can tow'}
        />
      </Group>
      <Group title="Settings">
        {viewer && (
          <RouteRow
            to="NotificationSettings"
            icon="notifications-outline"
            title="Notification settings"
          />
        )}
        <RouteRow
          to="Appearance"
          icon="contrast-outline"
          title="Appearance"
          detail={APPEARANCES[appearance]}
        />
        {viewer && <RouteRow to="BlockedPeople" icon="ban-outline" title="Blocked people" />}
      </Group>
      <Group title="Support">
        <RouteRow to="Help" icon="help-buoy-outline" title="Help" />
        <RouteRow
          to="ContactSupport"
          icon="headset-outline"
          title="Talk to support"
          detail="People answer seven days a week"
        />
        <RouteRow to="Terms" icon="document-text-outline" title="Terms of use" />
        <RouteRow to="Privacy" icon="lock-closed-outline" title="Privacy policy" />
      </Group>
    </>
  );
}
