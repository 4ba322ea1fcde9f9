export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}
