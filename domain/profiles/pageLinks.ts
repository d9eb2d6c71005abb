/** What the function `profilePage` shows in place of the page itself. */
export type PageView = 'agreed' | 'print' | 'preview';

/** Relative to the page's own address. */
export function pageQuery(installerId: string, view?: PageView): string {
  return `?id=${installerId}${view ? `&${view}=1` : ''}`;
}

/** It names no language, so that each reader gets their own. */
export function pageLink(functionsUrl: string, installerId: string, view?: PageView): string {
  return `${functionsUrl}/profilePage${pageQuery(installerId, view)}`;
}
