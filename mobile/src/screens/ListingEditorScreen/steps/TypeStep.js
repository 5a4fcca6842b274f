import { describeUsualSize, TRAILER_TYPE_IDS, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { View } from 'react-native';
import { FieldFrame } from '../../../components/form';
import { Card, Icon, Notice, Text, TrailerDrawing } from '../../../components/ui';
import { FieldAnchor } from '../components/EditorField';
import { useStyles } from '../ListingEditorScreen.styles';

function TypeNote({ type }) {
  const { length, payload } = describeUsualSize(type);
  const message = length
    ? `Usually ${length} long, carrying ${payload}.`
    : 'You’ll say what it is next.';
  return <Notice icon="cube-outline" title={TRAILER_TYPES[type].hauls} message={message} />;
}

export function TypeStep({ form }) {
  const styles = useStyles();
  const { type: chosenType, specs } = form.values;
  return (
    <FieldAnchor form={form} name="type" gap="lg">
      <FieldFrame error={form.errorAt('type')}>
        <View role="radiogroup" aria-label="Trailer type" style={styles.typeGrid}>
          {TRAILER_TYPE_IDS.map((type) => {
            const chosen = type === chosenType;
            return (
              <View key={type} style={styles.typeCell}>
                <Card
                  role="radio"
                  aria-checked={chosen}
                  gap="xs"
                  // The specs go along, or the server would drop those that both types have.
                  onPress={() => form.change({ type, specs })}
                  selected={chosen}
                  style={styles.typeTile}
                >
                  <TrailerDrawing type={type} width={100} />
                  <Text
                    variant="label"
                    color={chosen ? 'brandText' : 'text'}
                    center
                    maxFontSizeMultiplier={1.2}
                  >
                    {TRAILER_TYPES[type].name}
                  </Text>
                  {chosen && (
                    <Icon name="checkmark-circle" color="brandText" style={styles.tileCheck} />
                  )}
                </Card>
              </View>
            );
          })}
        </View>
      </FieldFrame>
      {chosenType && <TypeNote type={chosenType} />}
    </FieldAnchor>
  );
}
