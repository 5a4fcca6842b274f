import { Alert, Anchor, SimpleGrid, Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { formatDay, formatMoment } from '@towfolk/domain/format';
import { Link } from 'react-router';
import { idCheckQuery, idPhotosQuery } from '../../api/ids';
import { Columns, Heading, Loaded, Page } from '../../components/layout';
import { PhotoRow } from '../../components/photos/PhotoRow';
import { IdBadge } from '../../components/records/badges';
import { PersonPanel } from '../../components/records/PersonPanel';
import { Panel, Quote } from '../../components/ui';
import { formatDate, joinDetails } from '../../utils/format';
import { IdDecision } from './IdDecision';

const PHOTOS_SKELETON = (
  <SimpleGrid cols={2} spacing="xs">
    <Skeleton style={{ aspectRatio: 3 / 2 }} />
    <Skeleton />
  </SimpleGrid>
);

const IdPhotos = ({ id, name }) => (
  <Panel title="Photos" note="Each view is logged">
    <Loaded query={useQuery(idPhotosQuery(id))} skeleton={PHOTOS_SKELETON}>
      {({ front, selfie }) => (
        <PhotoRow
          compare
          title={name}
          items={[
            { photo: front, label: 'Front of ID' },
            { photo: selfie, label: 'Selfie' },
          ]}
        />
      )}
    </Loaded>
  </Panel>
);

const Applicant = ({ check: { person, rejections } }) => (
  <PersonPanel title="Account" person={person}>
    {rejections.map(({ id, submittedAt, reason }) => (
      <Quote key={id} by={`ID of ${formatDate(submittedAt)} was rejected`}>
        {reason}
      </Quote>
    ))}
  </PersonPanel>
);

const AlreadyDecided = () => (
  <Alert color="waiting" title="This ID has been decided" role="status">
    <Anchor component={Link} to="/ids">
      Go to the next one
    </Anchor>
  </Alert>
);

export const IdReview = ({ id }) => (
  <Page title="ID checks">
    <Loaded query={useQuery(idCheckQuery(id))}>
      {(check) => (
        <>
          <Heading
            title={check.person.name}
            badges={<IdBadge status={check.status} />}
            subtitle={joinDetails(
              `Sent ${formatMoment(check.submittedAt)}`,
              check.pickupDate && `Waiting to book for ${formatDay(check.pickupDate)}`,
            )}
          />
          <IdPhotos id={id} name={check.person.name} />
          <Columns side={<Applicant check={check} />}>
            {check.status === 'pending' ? <IdDecision check={check} /> : <AlreadyDecided />}
          </Columns>
        </>
      )}
    </Loaded>
  </Page>
);
