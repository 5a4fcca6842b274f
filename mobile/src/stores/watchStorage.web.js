/** Calls `listener` whenever another tab writes `key`. */
export function watchStorage(key, listener) {
  window.addEventListener('storage', (event) => event.key === key && listener());
}
