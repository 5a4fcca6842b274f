import { LOAD_PRESETS, LOADS } from '@towfolk/domain/catalog';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Screen } from '../../components/layout';
import { Button, Card, LoadDrawing, Row, Titled } from '../../components/ui';
import { useLoad } from '../../stores/towVehicle';
import { LoadFields } from './components/LoadFields';
import { PresetChoices } from './components/PresetChoices';
import { useLoadForm } from './useLoadForm';

function PresetCard({ form, onChange }) {
  const preset = LOAD_PRESETS[useWatch({ control: form.control, name: 'preset' })];
  // A bulk preset's name holds an amount, which the form may have changed.
  const title = preset?.material ? LOADS[preset.category].name : preset?.name;
  return (
    <Card>
      <Row gap="md">
        {preset && <LoadDrawing load={preset.category} width={72} />}
        <Titled title={title ?? 'Something else'} />
        {onChange && (
          <Button title="Change" label="Choose another load" kind="link" onPress={onChange} />
        )}
      </Row>
    </Card>
  );
}

/** Edits the saved load. `trailerType` narrows the presets on offer, and `keepsPreset` offers none. */
export function LoadScreen({ route }) {
  const { trailerType, keepsPreset } = route.params ?? {};
  const { form, choosePreset, remove } = useLoadForm();
  const [page, setPage] = useState(useLoad() ? 'figures' : 'firstPreset');

  async function applyPreset(presetId) {
    await choosePreset(presetId);
    setPage('figures');
  }

  if (page !== 'figures') {
    const isFirst = page === 'firstPreset';
    return (
      <Screen
        key={page}
        title="Your load"
        closes={isFirst}
        onBack={isFirst ? undefined : () => setPage('figures')}
      >
        <PresetChoices trailerType={trailerType} onChoose={applyPreset} />
      </Screen>
    );
  }
  return (
    <Screen
      key={page}
      title="Your load"
      closes
      footer={<Button title="Save load" busy={form.busy} onPress={form.submit} />}
    >
      <PresetCard form={form} onChange={keepsPreset ? undefined : () => setPage('otherPreset')} />
      <LoadFields form={form} />
      {remove && !keepsPreset && <Button title="Remove load" kind="danger" onPress={remove} />}
    </Screen>
  );
}
