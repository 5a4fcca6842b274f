import { Alert } from '@mantine/core';
import { IconAlertCircle } from '@tabler/icons-react';
import { formatMoment } from '@towfolk/domain/format';

function listAlerts({ status, pickupDenial, acceptObstacle, trailerAlert, timeZone }) {
  return [
    status === 'accepted' &&
      pickupDenial && {
        title: 'The renter says that they didn’t take the trailer',
        message: `They said so ${formatMoment(pickupDenial.at, timeZone)}. Hear both sides, then cancel the trip or confirm its pickup.`,
      },
    acceptObstacle && {
      title: acceptObstacle.canRetry
        ? 'The renter’s card couldn’t be charged'
        : `This ${status === 'requested' ? 'request' : 'change'} can’t be accepted`,
      message: `The host reads: “${acceptObstacle.message}”`,
    },
    trailerAlert?.cause === 'out' && {
      title: 'The trailer isn’t back from its last trip',
      message: 'The renter can cancel for a full refund.',
    },
    trailerAlert?.cause === 'taken_down' && {
      title: 'The listing is taken down, and the renter has been told',
      message: trailerAlert.reason,
    },
  ].filter(Boolean);
}

export const TripAlerts = ({ trip }) =>
  listAlerts(trip).map(({ title, message }) => (
    <Alert key={title} color="bad" icon={<IconAlertCircle />} title={title}>
      {message}
    </Alert>
  ));
