import { Card, Column, Drawing, Text } from '../../../components/ui';

/** A card with a `drawing` and, as its text equivalent, a `title` and `text`. `labels` go above it. */
export function PlanFigure({ drawing: { xml, aspectRatio }, labels, title, text }) {
  return (
    <Card>
      <Column>
        {labels}
        <Drawing xml={xml} aspectRatio={aspectRatio} width="100%" />
      </Column>
      <PlanCaption title={title} text={text} />
    </Card>
  );
}

export function PlanCaption({ title, text }) {
  return (
    <Column gap="xxs" accessible>
      <Text variant="section">{title}</Text>
      <Text variant="caption" color="muted">
        {text}
      </Text>
    </Column>
  );
}
