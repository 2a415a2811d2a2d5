import type {Localization} from '../../../../translation';

/** Adds a line to `notes` for each set of entries that the form cannot hold. */
export function appendEntries(
  {t}: Localization,
  notes: string | null,
  descriptions: string[],
): string {
  const lines = descriptions.map(entries => t('form.alsoEntered', {entries}));
  return [notes, ...lines].filter(Boolean).join('\n');
}
