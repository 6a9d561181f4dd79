/** Atom One Dark by highlight.js scope, with its grey and red lightened to a contrast of 4.5. */
const SCOPES_BY_COLOR = {
  '#C678DD': ['keyword', 'doctag'],
  '#98C379': ['string', 'regexp', 'addition', 'attribute'],
  '#959CA9': ['comment', 'quote'],
  '#D19A66': ['number', 'attr', 'variable', 'type', 'selector-class'],
  '#61AFEF': ['title', 'symbol', 'bullet', 'link', 'meta', 'selector-id'],
  '#E5C07B': ['built_in'],
  '#56B6C2': ['literal', 'operator'],
  '#E67C84': ['name', 'section', 'selector-tag', 'deletion', 'subst'],
};

export function codeColorOf(scope = ''): string | undefined {
  return Object.entries(SCOPES_BY_COLOR).find(([, scopes]) => scopes.includes(scope))?.[0];
}
