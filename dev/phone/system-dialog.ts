import './system-dialog.css';

export function createDomElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

interface SystemDialog<Label extends string> {
  title: string;
  content?: (Node | string)[];
  buttons: readonly Label[];
}

/** Stands in for a sheet of the operating system. Resolves to the button chosen, or `undefined` on Escape. */
export function showSystemDialog<const Label extends string>({
  title,
  content = [],
  buttons,
}: SystemDialog<Label>): Promise<Label | undefined> {
  const dialog = createDomElement('dialog', { className: 'system-dialog', ariaLabel: title });
  dialog.append(
    createDomElement('h2', { textContent: title }),
    ...content.map((item) => (typeof item === 'string' ? createDomElement('p', { textContent: item }) : item)),
    ...buttons.map((label) => createDomElement('button', { textContent: label, onclick: () => dialog.close(label) })),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(buttons.find((label) => label === dialog.returnValue));
    });
  });
}
