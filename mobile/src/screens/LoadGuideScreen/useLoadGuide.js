import { useNavigation } from '@react-navigation/native';
import { LOAD_PRESETS, LOADS } from '@towfolk/domain/catalog';
import { createLoad } from '@towfolk/domain/loads';
import { useState } from 'react';
import { useShowSearch } from '../../hooks/useShowSearch';
import { confirmLoadChange } from '../../services/loadChanges';
import { saveLoad, useLoad, useTowVehicle } from '../../stores/towVehicle';

/** The choices on the guide's page for `category`. The load is saved on leaving by either action. */
export function useLoadGuide(category) {
  const navigation = useNavigation();
  const showSearch = useShowSearch();
  const deliveryFilter = useTowVehicle()?.hasNoHitch ? { delivers: true } : {};
  const savedLoad = useLoad();
  const savedPreset = LOAD_PRESETS[savedLoad?.preset];
  const [presetId, setPresetId] = useState(
    savedPreset?.category === category ? savedPreset.id : LOADS[category].sizes[0].id,
  );
  const [chosenType, chooseType] = useState(null);
  const { types } = LOAD_PRESETS[presetId];
  const type = types.includes(chosenType) ? chosenType : types[0];
  const load = savedLoad?.preset === presetId ? savedLoad : createLoad(presetId);

  async function saveChosenLoad() {
    const nextLoad = await confirmLoadChange(savedLoad, load);
    if (nextLoad) saveLoad(nextLoad);
    return Boolean(nextLoad);
  }

  return {
    load,
    types,
    type,
    choosePreset: setPresetId,
    chooseType,
    async editFigures() {
      if (await saveChosenLoad()) navigation.navigate('Load', { keepsPreset: true });
    },
    async showTrailers() {
      if (await saveChosenLoad()) showSearch({ type, fitsLoad: true, ...deliveryFilter });
    },
  };
}
