import type { IncomingMessage, ServerResponse } from 'node:http';
import memoize from 'lodash/memoize';
import { buildIndex, INDEX_FILE_NAME } from '../../../catalogue/src/buildIndex';
import { buildPackage, type CataloguePackage } from '../../../catalogue/src/buildPackage';
import { readCollections } from '../../../catalogue/src/readCollections';
import { SOURCE_DIRECTORY } from '../../../catalogue/src/sourceDirectory';
import { CATALOGUE_MODES, CATALOGUE_PATH, type CatalogueMode } from './catalogueModes';
import { createNextVersions } from './createNextVersions';
import { sendBody, sendSlowBody, sendStatus, sendTruncatedBody } from './responses';

const ROUTE_PATTERN = new RegExp(
  `^(${CATALOGUE_PATH}(?:/(${CATALOGUE_MODES.join('|')}))?)/([^/?]+\\.json)(?:\\?|$)`,
);
const HOST_PATTERN = /^[\w.:[\]-]+$/;

interface Route {
  directoryUrl: string;
  mode: CatalogueMode | undefined;
  fileName: string;
}

type CatalogueHandler = (
  request: IncomingMessage,
  response: ServerResponse,
  next?: () => void,
) => void;

function parseRoute(request: IncomingMessage): Route | null {
  const match = request.url?.match(ROUTE_PATTERN);
  if (!match) {
    return null;
  }
  const [, directoryPath, mode, fileName] = match;
  const directoryUrl = `http://${request.headers.host}${directoryPath}`;
  return { directoryUrl, mode: mode as Route['mode'], fileName };
}

function sendPackage(response: ServerResponse, body: Buffer, mode: Route['mode']): void {
  if (mode === 'package-error') {
    sendStatus(response, 500);
  } else if (mode === 'truncated') {
    sendTruncatedBody(response, body);
  } else if (mode === 'slow') {
    sendSlowBody(response, body);
  } else {
    sendBody(response, body);
  }
}

function sendFile(response: ServerResponse, route: Route, packages: CataloguePackage[]): void {
  const cataloguePackage = packages.find(({ fileName }) => fileName === route.fileName);
  if (cataloguePackage) {
    sendPackage(response, cataloguePackage.body, route.mode);
  } else if (route.fileName === INDEX_FILE_NAME) {
    sendBody(response, Buffer.from(JSON.stringify(buildIndex(packages, route.directoryUrl))));
  } else {
    sendStatus(response, 404);
  }
}

/**
 * Serves the catalogue under `CATALOGUE_PATH`, built in memory on the first request. The URL alone
 * selects the mode, so concurrent clients cannot affect each other. As a middleware the handler
 * passes other requests to `next`; as a request listener it answers them with status 404.
 */
export function createCatalogueHandler(sourceDirectory = SOURCE_DIRECTORY): CatalogueHandler {
  const getPackages = memoize((isUpdated: boolean) => {
    const collections = readCollections(sourceDirectory);
    return (isUpdated ? createNextVersions(collections) : collections).map(buildPackage);
  });

  return (request, response, next = () => sendStatus(response, 404)) => {
    const route = parseRoute(request);
    if (route === null) {
      next();
    } else if (!HOST_PATTERN.test(request.headers.host ?? '')) {
      sendStatus(response, 400);
    } else if (route.mode === 'error') {
      sendStatus(response, 500);
    } else if (route.mode !== 'timeout') {
      sendFile(response, route, getPackages(route.mode === 'updated'));
    }
  };
}
