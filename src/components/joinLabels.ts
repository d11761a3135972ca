/** Builds one accessible name from the visible texts of a control. */
export function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}
