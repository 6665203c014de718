export const ARTICLES_HREF = '/support?section=articles';
export const THREADS_HREF = '/support?section=threads';
