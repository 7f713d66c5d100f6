/** Control characters, lone surrogates and non-characters: XML cannot hold them even escaped. */
const NOT_XML = /[^\t\n\r\u{20}-\u{D7FF}\u{E000}-\u{FFFD}\u{10000}-\u{10FFFF}]/gu;

export function escapedForXml(text: string): string {
  return text.replace(NOT_XML, '').replace(/[<>&"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}
