import { CheckMark } from '../../components/form';
import { Screen } from '../../components/layout';
import { Card, Row, Tappable, Text } from '../../components/ui';
import { APPEARANCES, usePreferences } from '../../stores/preferences';
import { maxFontScale } from '../../theme';
import { useStyles } from './AppearanceScreen.styles';
import { ThemePreview } from './components/ThemePreview';

export function AppearanceScreen() {
  const styles = useStyles();
  const chosen = usePreferences((preferences) => preferences.appearance);
  return (
    <Screen title="Appearance">
      <Card>
        <Row gap="md" align="flex-start" role="radiogroup" aria-label="Appearance">
          {Object.entries(APPEARANCES).map(([appearance, label]) => {
            const selected = appearance === chosen;
            return (
              <Tappable
                key={appearance}
                role="radio"
                aria-checked={selected}
                onPress={() => usePreferences.setState({ appearance })}
                style={styles.option}
              >
                <ThemePreview appearance={appearance} selected={selected} />
                <Text variant="strong" maxFontSizeMultiplier={maxFontScale.limited}>
                  {label}
                </Text>
                <CheckMark round checked={selected} />
              </Tappable>
            );
          })}
        </Row>
      </Card>
      <Text variant="caption" color="muted" center>
        System follows your phone’s own light or dark setting.
      </Text>
    </Screen>
  );
}
