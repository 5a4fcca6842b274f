import { createContext, useContext } from 'react';
import { maxFontScale } from '../../theme';

const MaxFontScale = createContext(maxFontScale.body);

/** The most that the system's text size may enlarge text here. */
export const useMaxFontScale = () => useContext(MaxFontScale);

/** For fixed bars and narrow columns, where the largest text would hide content or break words. */
export function LimitedFontScale({ children }) {
  return <MaxFontScale value={maxFontScale.limited}>{children}</MaxFontScale>;
}
