/** Opens the file dialog of an input with `attributes`. Resolves with no files on cancel. */
export function chooseFiles(attributes: Record<string, string>): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari on iOS sends no events to an input that is outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}
