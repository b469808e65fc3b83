/** Two names are the same name when their keys are equal. */
export function nameKey(name: string): string {
  // Going through upper case makes ß equal SS, and ς equal σ.
  return name.normalize('NFKC').trim().toUpperCase().toLowerCase();
}

function searchKey(text: string): string {
  return nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** A test for names that contain the query anywhere, ignoring case and accents. */
export function containing(query: string): (name: string) => boolean {
  const wanted = searchKey(query);
  return (name) => searchKey(name).includes(wanted);
}
