/** Opens the browser's file dialog. Resolves to no files on cancel. */
export function chooseFiles(
  attributes: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', ...attributes });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
