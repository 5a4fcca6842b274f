import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useNow } from '../../../hooks/useNow';
import { choose } from '../../../stores/question';
import { listTripActions } from './tripActions';

const MAX_TILE_COUNT = 4;

/** A trip's action `tiles`, `openMenu`, and the `sheet` element of the last action that opened one. */
export function useTripActions(booking) {
  const [{ Sheet, isOpen }, setSheetState] = useState({ isOpen: false });
  const actions = listTripActions({ booking, now: useNow(), navigation: useNavigation() }).map(
    (action) => ({
      onPress: () => setSheetState({ Sheet: action.Sheet, isOpen: true }),
      ...action,
    }),
  );
  const closeSheet = () => setSheetState((state) => ({ ...state, isOpen: false }));

  async function openMenu() {
    const options = actions.map(({ icon, label, detail }, value) => ({
      icon,
      label,
      detail,
      value,
    }));
    const index = await choose({ title: 'This trip', options });
    actions[index]?.onPress();
  }

  return {
    tiles: actions.filter(({ tileTitle }) => tileTitle).slice(0, MAX_TILE_COUNT),
    openMenu,
    sheet: Sheet && <Sheet booking={booking} open={isOpen} onClose={closeSheet} />,
  };
}
