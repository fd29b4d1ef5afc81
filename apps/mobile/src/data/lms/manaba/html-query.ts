import { DomUtils, ElementType, type parseDocument } from 'htmlparser2';

export type HtmlDocument = ReturnType<typeof parseDocument>;
export type HtmlElement = ReturnType<typeof DomUtils.findAll>[number];

/** Returns the descendants of `parent` named `tagName`, optionally with a class token. */
export function findElements(
  parent: HtmlDocument | HtmlElement,
  tagName: string,
  className?: string,
): HtmlElement[] {
  return DomUtils.findAll(
    (element) =>
      element.name === tagName && (className === undefined || hasClass(element, className)),
    parent.children,
  );
}

export function hasClass(element: HtmlElement, className: string): boolean {
  return (element.attribs.class ?? '').split(/\s+/).includes(className);
}

/** Collapses HTML whitespace and keeps ideographic spaces inside the text. */
export function getText(element: HtmlElement): string {
  // `DomUtils.textContent` is recursive and overflows the stack on deeply nested markup.
  return DomUtils.filter((node) => node.type === ElementType.Text, element.children)
    .map((node) => DomUtils.textContent(node))
    .join('')
    .replace(/[ \t\r\n\u00a0]+/g, ' ')
    .trim();
}
