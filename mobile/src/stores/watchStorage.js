/** On a phone, nothing but this process writes the app's storage. */
export function watchStorage() {}
