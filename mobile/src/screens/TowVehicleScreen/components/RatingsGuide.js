import { useState } from 'react';
import { Sheet } from '../../../components/layout';
import { Button, Column, IconDisc, Row, Text } from '../../../components/ui';
import { HitchLabelExample } from './RatingExamples';

const TOPICS = [
  {
    icon: 'book-outline',
    title: 'Tow rating',
    text: 'Look under “Towing” in the owner’s manual, or for a trailering label inside the driver’s door. The hitch’s own label gives a “max trailer weight” too. Use the lower one. GVWR is something else: the limit for the vehicle itself.',
  },
  {
    icon: 'pricetag-outline',
    title: 'Tongue rating',
    text: 'It’s on the label on the hitch’s crossbar, as “max tongue weight” or “TW”. Read the “weight carrying” column. For a gooseneck or fifth wheel, look for “pin weight” or “vertical load”.',
    example: <HitchLabelExample />,
  },
  {
    icon: 'link-outline',
    title: 'Hitch',
    text: 'A ball’s size is stamped on its top. A coupler can close over a ball that’s too small and then jump off, so the size must match exactly.',
  },
  {
    icon: 'flash-outline',
    title: 'Plug',
    text: 'Look beside the hitch. A flat strip with four or five pins is a 4-flat or 5-flat. A round socket under a lid is a 7-way.',
  },
  {
    icon: 'speedometer-outline',
    title: 'Brake controller',
    text: 'It’s a small box under the dash, or a slider marked “gain” built into it. A 7-way socket alone doesn’t mean that you have one.',
  },
];

export function RatingsGuide() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        title="Where to find each rating"
        icon="help-circle-outline"
        kind="secondary"
        compact
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Where to find each rating">
        {TOPICS.map(({ icon, title, text, example }) => (
          <Column key={title} gap="sm">
            <Row>
              <IconDisc name={icon} size={32} />
              <Text variant="section" role="heading" aria-level={2}>
                {title}
              </Text>
            </Row>
            <Text color="muted">{text}</Text>
            {example}
          </Column>
        ))}
      </Sheet>
    </>
  );
}
