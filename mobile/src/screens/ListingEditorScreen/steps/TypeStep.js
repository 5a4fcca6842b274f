import { TRAILER_TYPE_IDS, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { View } from 'react-native';
import { FieldFrame } from '../../../components/form';
import { Card, Icon, Text, TrailerDrawing } from '../../../components/ui';
import { FieldAnchor } from '../components/EditorField';
import { useStyles } from '../ListingEditorScreen.styles';

export function TypeStep({ form }) {
  const styles = useStyles();
  const { type: chosenType, specs } = form.values;
  const hint = TRAILER_TYPES[chosenType]?.hauls;
  return (
    <FieldAnchor form={form} name="type">
      <FieldFrame hint={hint} error={form.errorAt('type')}>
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
                  style={[styles.typeTile, chosen && styles.chosenTile]}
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
    </FieldAnchor>
  );
}
