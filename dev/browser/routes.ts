import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../scripts/processes';

const NOT_FOUND_ROUTE = '/+not-found';

/** `(app)/orders/[orderId].tsx` becomes `/orders/[orderId]`. */
function toRoute(file: string): string {
  return `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`;
}

/** A static route takes precedence over a dynamic one, as in expo-router. */
function matchRoute(routes: string[], urlPath: string): string {
  if (routes.includes(urlPath)) return urlPath;
  const isMatch = (route: string) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(urlPath);
  return routes.find(isMatch) ?? NOT_FOUND_ROUTE;
}

/** The routes of app/ that none of `urlPaths` opens. */
export async function listUnvisitedRoutes(urlPaths: string[]): Promise<string[]> {
  const files = await readdir(path.join(ROOT_DIRECTORY, 'app'), { recursive: true });
  const routes = files
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map(toRoute);
  const visitedRoutes = new Set(urlPaths.map((urlPath) => matchRoute(routes, urlPath)));
  return routes.filter((route) => !visitedRoutes.has(route));
}
