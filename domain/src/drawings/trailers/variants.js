/** The first choice is the one that type chips show. */
export const choose = (variant, choices) => choices[variant % choices.length];
