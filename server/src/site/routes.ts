import type { Routes } from '../http/context';
import { addAboutPages } from './about';
import { addAppLinks } from './app-links';
import { authorSiteRoutes } from './author-site';
import { pageAssetRoutes } from './page-assets';
import { addSignInCallback } from './sign-in-callback';
import { addWebApp } from './web-app';

/** All that the server shows to a browser. */
export const siteRoutes: Routes = async (app, { context }) => {
  addAboutPages(app, context.settings);
  addAppLinks(app, context.settings);
  addSignInCallback(app);
  await app.register(pageAssetRoutes);
  await app.register(authorSiteRoutes);
  await addWebApp(app, context);
};
