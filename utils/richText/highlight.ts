import { common, createLowlight } from 'lowlight';

export interface CodeToken {
  text: string;
  /** The innermost highlight.js scope, such as `keyword`. */
  scope?: string;
}

const MAX_HIGHLIGHTED_LENGTH = 10_000;
const lowlight = createLowlight(common);

type Nodes = ReturnType<typeof lowlight.highlight>['children'];

function flatten(nodes: Nodes, scope?: string): CodeToken[] {
  return nodes.flatMap((node) => {
    if (node.type === 'text') return [{ text: node.value, scope }];
    if (node.type !== 'element') return [];
    return flatten(node.children, /hljs-([\w-]+)/.exec(String(node.properties.className))?.[1]);
  });
}

/** The grammars are large: load this module with `import()`. */
export function highlight(code: string, language: string): CodeToken[] {
  if (code.length > MAX_HIGHLIGHTED_LENGTH || !lowlight.registered(language)) {
    return [{ text: code }];
  }
  return flatten(lowlight.highlight(language, code).children);
}
