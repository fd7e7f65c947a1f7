import { readFileSync } from 'node:fs';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

const COMMENT_OR_DECLARATION = /<!--[\s\S]*?-->|<[?!][^>]*>/g;
const TAG_AND_TEXT = /<(\/?)([\w:-]+)([^>]*?)(\/?)>([^<]*)/g;
const ATTRIBUTE = /([\w:-]+)="([^"]*)"/g;

/** Parses the XML subset of manifests and property lists: no CDATA, entities or mixed content. */
export function readXml(filePath: string): XmlElement {
  const source = readFileSync(filePath, 'utf8').replace(COMMENT_OR_DECLARATION, '');
  const openElements: XmlElement[] = [];
  let root: XmlElement | undefined;

  for (const match of source.matchAll(TAG_AND_TEXT)) {
    const [, closingSlash, name = '', attributeText = '', selfClosingSlash, text = ''] = match;
    if (closingSlash) {
      if (openElements.pop()?.name !== name) {
        throw new SyntaxError(`Unexpected </${name}> in ${filePath}`);
      }
      continue;
    }
    const element = { name, attributes: parseAttributes(attributeText), children: [], text };
    openElements.at(-1)?.children.push(element);
    root ??= element;
    if (!selfClosingSlash) {
      openElements.push(element);
    }
  }

  if (!root || openElements.length > 0) {
    throw new SyntaxError(`Missing or unclosed root element in ${filePath}`);
  }
  return root;
}

function parseAttributes(attributeText: string): Record<string, string> {
  const matches = [...attributeText.matchAll(ATTRIBUTE)];
  return Object.fromEntries(matches.map(([, name = '', value = '']) => [name, value]));
}

export function findElements(root: XmlElement, name: string): XmlElement[] {
  const descendants = root.children.flatMap(child => findElements(child, name));
  return root.name === name ? [root, ...descendants] : descendants;
}

function toPlistValue({ name, children, text }: XmlElement): unknown {
  switch (name) {
    case 'dict': {
      const keys = children.filter(child => child.name === 'key');
      const values = children.filter(child => child.name !== 'key').map(toPlistValue);
      return Object.fromEntries(keys.map((key, index) => [key.text, values[index]]));
    }
    case 'array':
      return children.map(toPlistValue);
    case 'true':
    case 'false':
      return name === 'true';
    default:
      return text;
  }
}

export function readPlist(filePath: string): Record<string, unknown> {
  const [dictionary] = readXml(filePath).children.map(toPlistValue);
  return dictionary as Record<string, unknown>;
}
