export interface NamedElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

/** Replaces elements of the same name, so that a repeated prebuild adds no duplicate. */
export function upsertElements<Existing extends NamedElement, Added extends NamedElement>(
  existing: Existing[] | undefined,
  added: Added[],
): (Existing | Added)[] {
  const addedNames = added.map((element) => element.$['android:name']);
  const kept = existing?.filter((element) => !addedNames.includes(element.$['android:name']));
  return [...(kept ?? []), ...added];
}
