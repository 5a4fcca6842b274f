import { create } from 'zustand';

// Not saved: without signal, an outdated app still opens its cached trips and access codes.
export const useAppUpdate = create(() => ({ isRequired: false }));

export const requireAppUpdate = () => useAppUpdate.setState({ isRequired: true });
