/** What every page's path starts with. A phone's links have nothing before the page. */
export const basePath = (): string => '/';
