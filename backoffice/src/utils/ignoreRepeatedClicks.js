function handleClick(event) {
  // `detail` counts the clicks of one gesture, and is 0 for the keyboard.
  if (event.detail > 1) {
    event.preventDefault();
    event.stopPropagation();
  } else {
    document.removeEventListener('click', handleClick, true);
  }
}

/** Drops the rest of the current double click, which would hit whatever replaces its button. */
export const ignoreRepeatedClicks = () => document.addEventListener('click', handleClick, true);
