import { measureMiles } from '@towfolk/domain/places';
import { useRef } from 'react';
import { choose } from '../../stores/question';

// A shorter move only corrects the pin.
const SAME_ADDRESS_MI = 0.5;

const buildQuestion = ({ address, pickupNotes }) => ({
  title: 'Is this a new address?',
  message: `Renters would still be told “${address || pickupNotes}”`,
  options: [
    { value: 'clear', label: 'Clear the address and notes', icon: 'create-outline' },
    { value: 'keep', label: 'Keep them', icon: 'checkmark-circle-outline' },
  ],
});

/** Moves the pickup, and asks about directions that were written for the previous point. */
export function usePickupMove(form) {
  const keptDirections = useRef();
  const { address, pickupNotes } = form.values;
  const directions = address + pickupNotes;

  async function movePickup(changes, previousPoint) {
    form.change(changes);
    const isFar =
      previousPoint?.lat != null && measureMiles(previousPoint, changes) > SAME_ADDRESS_MI;
    if (!isFar || !directions || keptDirections.current === directions) return;
    const answer = await choose(buildQuestion(form.values));
    if (answer === 'keep') keptDirections.current = directions;
    if (answer === 'clear') form.change({ address: '', pickupNotes: '' });
  }

  return {
    pickPlace({ lat, lng, city, state, fromDevice }) {
      keptDirections.current = undefined;
      movePickup({ lat, lng, pickedCity: fromDevice ? '' : `${city}, ${state}` }, form.values);
    },
    movePin({ lat, lng }) {
      // An owner who has just typed an address is dragging the pin toward it.
      const hasNewAddress = address !== form.saved.address;
      movePickup({ lat, lng }, hasNewAddress ? undefined : form.saved);
    },
  };
}
