import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { Button, Column, Section } from '../../../components/ui';
import { useOnceSignedIn } from '../../../hooks/useOnceSignedIn';

export function PageEnd({ listingId, isOwn }) {
  const navigation = useNavigation();
  const onceSignedIn = useOnceSignedIn();
  const [reporting, setReporting] = useState(false);
  return (
    <Section title="Still have a question?" hint="Ask about this trailer, or how Towfolk works.">
      <Column gap="md">
        <Button
          title="Ask assistant"
          icon="sparkles-outline"
          kind="secondary"
          onPress={() => navigation.navigate('Assistant', { listingId })}
        />
        {!isOwn && (
          <Button
            title="Report this listing"
            icon="flag-outline"
            kind="plain"
            compact
            onPress={() => onceSignedIn(() => setReporting(true))}
          />
        )}
      </Column>
      <ReportSheet open={reporting} onClose={() => setReporting(false)} listingId={listingId} />
    </Section>
  );
}
