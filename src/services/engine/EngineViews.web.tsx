/** In a browser, engine pages are frames that `openPage` adds to the document itself. */
export const EngineViews = () => null;
