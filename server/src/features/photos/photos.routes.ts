import { z } from 'zod';
import { ApiError } from '../../http/problem.js';
import { defineRoute, noAuthentication } from '../../http/route.js';
import { assertValidPhotoUrl } from './photo-url.js';
import { findPhotoJpeg } from './photos.queries.js';

export const photoRoutes = [
  defineRoute({
    method: 'get',
    path: '/photos/{photoId}',
    operationId: 'getPhoto',
    summary: "Load the signed photoUrl of an ALLOW; the URL's signature is the credential",
    auth: noAuthentication,
    request: {
      params: z.object({ photoId: z.string() }),
      query: z.object({ expires: z.string(), signature: z.string() }),
    },
    response: z.instanceof(Buffer),
    responseContentType: 'image/jpeg',
    problems: ['INVALID_PHOTO_URL', 'NOT_FOUND', 'SERVICE_UNAVAILABLE'],
    handle: async ({ params, query }, { config, database }) => {
      assertValidPhotoUrl(config, { ...params, ...query });
      const jpeg = await findPhotoJpeg(database, params.photoId);
      if (!jpeg) throw new ApiError('NOT_FOUND', 'The photo was replaced or erased');
      return jpeg;
    },
  }),
];
